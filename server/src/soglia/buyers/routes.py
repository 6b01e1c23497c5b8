"""Favourites, saved searches and the scanner that alerts them."""

from flask import Blueprint

blueprint = Blueprint("buyers", __name__)
