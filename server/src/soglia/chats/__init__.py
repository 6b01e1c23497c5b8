"""Threads and messages between a buyer and a seller."""
