"""The paid appraisal of a home."""

from flask import Blueprint

blueprint = Blueprint("appraisal", __name__)
