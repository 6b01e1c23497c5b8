"""Estimates of a home's value from its features and its zone's price."""
