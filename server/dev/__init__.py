"""Development entry point, stand-ins and sample data. Production never imports this."""
