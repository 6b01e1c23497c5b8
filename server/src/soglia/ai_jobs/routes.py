"""Paid jobs: reserve, run, report progress, charge on success."""

from flask import Blueprint

blueprint = Blueprint("ai_jobs", __name__)
