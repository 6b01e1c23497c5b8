"""Directories that ship beside the package."""

from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[3]
DATA_DIRECTORY = SERVER_DIRECTORY / "data"
MIGRATIONS_DIRECTORY = SERVER_DIRECTORY / "migrations"
