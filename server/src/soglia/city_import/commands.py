"""Loads a city directory into the database."""

from flask import Blueprint

blueprint = Blueprint("city_import_commands", __name__, cli_group=None)
