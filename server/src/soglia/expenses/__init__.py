"""A home's bills, other costs and income."""
