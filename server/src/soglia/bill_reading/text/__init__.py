"""Extracts positioned text from images and PDFs. Nothing here is specific to bills."""
