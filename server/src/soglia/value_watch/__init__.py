"""The daily revaluation of every home."""
