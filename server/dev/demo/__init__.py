"""The demo accounts and market of the development server. Their figures are invented."""
