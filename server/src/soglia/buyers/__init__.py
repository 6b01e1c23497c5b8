"""Favourites, saved searches and the scanner that alerts them."""
