"""The figures of the home-screen widget."""
