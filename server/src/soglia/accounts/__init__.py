"""Users, sign-in and per-device sessions."""
