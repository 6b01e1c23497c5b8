"""The coin ledger and its reservations."""

from flask import Blueprint

blueprint = Blueprint("coins", __name__)
