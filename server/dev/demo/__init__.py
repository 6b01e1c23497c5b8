"""The demo account of the development server. Its figures are invented."""
