"""Dated tax rates and fees with their sources."""
