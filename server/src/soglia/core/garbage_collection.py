"""Garbage collector settings for a server process."""

import gc

# A page of 100 items allocates about 10,000 containers, nearly all freed by reference counting.
# At Python 3.11's default of 700, collections promote them and trigger full collections.
ALLOCATION_THRESHOLD = 50_000


def configure_garbage_collection() -> None:
    """Call once after startup. Traversing its modules and schemas would stall a request."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
