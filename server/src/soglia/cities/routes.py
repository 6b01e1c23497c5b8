"""Cities, their OMI zones and quotations."""

from flask import Blueprint

blueprint = Blueprint("cities", __name__)
