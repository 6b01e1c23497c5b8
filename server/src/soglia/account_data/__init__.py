"""Export and deletion of everything that belongs to a user."""
