"""Threads and messages between a buyer and a seller."""

from flask import Blueprint

blueprint = Blueprint("chats", __name__)
