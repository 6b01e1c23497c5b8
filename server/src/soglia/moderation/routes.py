"""Reports, moderators' decisions and their audit log."""

from flask import Blueprint

blueprint = Blueprint("moderation", __name__)
