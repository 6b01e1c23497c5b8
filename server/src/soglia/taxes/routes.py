"""Dated tax rates and fees with their sources."""

from flask import Blueprint

blueprint = Blueprint("taxes", __name__)
