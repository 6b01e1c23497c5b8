"""Hypothesis settings and strategies of the fuzz tests."""

import os

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st


def build_fuzz_settings(example_count, **options):
    """Return seeded settings. `FUZZ_EXAMPLE_COUNT` replaces `example_count` for a long run."""
    return settings(
        derandomize=True,
        database=None,
        deadline=None,
        max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", example_count)),
        suppress_health_check=list(HealthCheck),
        **options,
    )


def generate_text(tokens, max_token_count=12):
    """Return a strategy that mixes a parser's own `tokens` with numbers and arbitrary text."""
    token = st.one_of(st.sampled_from(tokens), st.integers(0, 10**6).map(str), st.text(max_size=4))
    separator = st.sampled_from([" ", " ", "", ",", ".", "/", "-", "   ", "\n"])
    pairs = st.lists(st.tuples(token, separator).map("".join), max_size=max_token_count)
    return pairs.map("".join)
