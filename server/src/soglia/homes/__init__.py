"""An owner's homes and their valuations."""
