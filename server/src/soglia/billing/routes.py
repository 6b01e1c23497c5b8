"""Top-up packs and store purchases."""

from flask import Blueprint

blueprint = Blueprint("billing", __name__)
