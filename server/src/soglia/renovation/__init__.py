"""Renovation quotes from the official price list."""
