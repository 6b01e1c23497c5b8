"""Paid jobs: reserve, run, report progress, charge on success."""
