"""The coin ledger and its reservations."""
