"""Threads between a listing's seller and a verified buyer, their messages and blocks."""
