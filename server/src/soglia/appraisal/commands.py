"""The appraise-csv command."""

from flask import Blueprint

blueprint = Blueprint("appraisal_commands", __name__, cli_group=None)
