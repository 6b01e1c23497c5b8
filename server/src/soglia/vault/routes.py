"""Encrypted documents, wrapped keys and shares."""

from flask import Blueprint

blueprint = Blueprint("vault", __name__)
