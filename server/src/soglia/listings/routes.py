"""A seller's listings and their public view."""

from flask import Blueprint

blueprint = Blueprint("listings", __name__)
