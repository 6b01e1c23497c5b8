"""The paid draft of a listing's text."""

from flask import Blueprint

blueprint = Blueprint("listing_drafts", __name__)
