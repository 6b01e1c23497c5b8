from flask import Blueprint

blueprint = Blueprint("price_checks", __name__)
