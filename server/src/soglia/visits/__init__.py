"""Visits that the two sides of a chat arrange."""
