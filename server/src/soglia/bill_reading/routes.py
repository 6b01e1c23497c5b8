"""Reads a bill's fields from a photo or a PDF."""

from flask import Blueprint

blueprint = Blueprint("bill_reading", __name__)
