"""Top-up packs and store purchases."""
