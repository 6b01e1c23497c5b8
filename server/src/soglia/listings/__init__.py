"""A seller's listings and their public view."""
