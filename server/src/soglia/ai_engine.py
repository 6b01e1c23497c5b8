"""The service behind the paid jobs. Each domain declares the protocol of its own method."""

from typing import Protocol


class AiEngine(Protocol):
    """One method per kind of job."""


class LocalAiEngine:
    """Runs the domains' own models in the calling process."""
