"""Streets, entrances and address search."""

from flask import Blueprint

blueprint = Blueprint("addresses", __name__)
