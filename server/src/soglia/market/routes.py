"""Searching, scoring and mapping the active listings."""

from flask import Blueprint

blueprint = Blueprint("market", __name__)
