"""The paid appraisal of a home."""
