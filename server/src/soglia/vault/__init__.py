"""Encrypted documents, wrapped keys and shares."""
