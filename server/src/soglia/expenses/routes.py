"""A home's bills, other costs and income."""

from flask import Blueprint

blueprint = Blueprint("expenses", __name__)
