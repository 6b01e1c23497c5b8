"""An owner's homes and their valuations."""

from flask import Blueprint

blueprint = Blueprint("homes", __name__)
