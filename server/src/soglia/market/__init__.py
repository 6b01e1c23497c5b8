"""Searching, scoring and mapping the active listings."""
