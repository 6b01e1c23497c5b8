"""Loads a city directory into the database."""
