"""The paid draft of a listing's text."""
