"""Reads a bill's fields from a photo or a PDF."""
