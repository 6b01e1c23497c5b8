"""The Soglia API server."""
