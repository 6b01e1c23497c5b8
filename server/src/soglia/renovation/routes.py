"""Renovation quotes from the official price list."""

from flask import Blueprint

blueprint = Blueprint("renovation", __name__)
