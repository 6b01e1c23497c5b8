"""A city's stations, parks, schools and shops, and the nearest of each to a point."""
