"""Cities, their OMI zones and quotations."""
