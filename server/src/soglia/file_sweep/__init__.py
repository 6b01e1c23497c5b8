"""Deletes the stored files that a crash has left without a row."""
