"""A city's map tiles, glyphs and styles."""

from flask import Blueprint

blueprint = Blueprint("maps", __name__)
