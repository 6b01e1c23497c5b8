"""The daily revaluation of every home."""

from flask import Blueprint

blueprint = Blueprint("value_watch_commands", __name__, cli_group=None)
