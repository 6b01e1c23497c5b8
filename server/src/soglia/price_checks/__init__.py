"""The free estimate and verdict for a home that is advertised elsewhere."""
