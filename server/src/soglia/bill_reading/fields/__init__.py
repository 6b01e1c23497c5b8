"""Finds each field of a bill in positioned text."""
