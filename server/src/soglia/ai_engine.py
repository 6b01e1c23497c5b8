"""The service behind the paid jobs. Each domain declares the protocol of its own method."""

from typing import Protocol

from soglia.appraisal.engine import Appraiser
from soglia.appraisal.model.appraise import compute_appraisal
from soglia.appraisal.model.records import Appraisal, LocatedHome


class AiEngine(Appraiser, Protocol):
    """One method per kind of job."""


class LocalAiEngine:
    """Runs the domains' own models in the calling process."""

    def appraise_home(self, home: LocatedHome) -> Appraisal:
        return compute_appraisal(home)
