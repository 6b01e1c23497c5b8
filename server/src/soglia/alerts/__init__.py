"""Alerts and their live delivery."""
