"""A city's map tiles, glyphs and styles."""
