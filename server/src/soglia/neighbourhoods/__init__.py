"""The neighbourhood report: prices, rents and amenities around a point."""
