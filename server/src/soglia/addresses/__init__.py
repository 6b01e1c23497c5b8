"""Streets, entrances and address search."""
