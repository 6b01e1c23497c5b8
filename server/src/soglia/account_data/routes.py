"""Export and deletion of everything that belongs to a user."""

from flask import Blueprint

blueprint = Blueprint("account_data", __name__)
