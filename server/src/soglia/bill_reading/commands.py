"""The read-bill command."""

from flask import Blueprint

blueprint = Blueprint("bill_reading_commands", __name__, cli_group=None)
