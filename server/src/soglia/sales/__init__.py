"""Offers, and the sale that follows an accepted one."""
