"""Uploaded photos. The domain that references a photo decides who may read it."""
