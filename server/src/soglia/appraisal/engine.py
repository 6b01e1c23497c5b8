"""The part of the AI engine that appraises a home."""

from collections.abc import Sequence
from typing import Protocol, cast

from flask import current_app

from soglia.appraisal.model.records import Appraisal, Comparable, LocatedHome


class Appraiser(Protocol):
    def appraise_home(self, home: LocatedHome, comparables: Sequence[Comparable]) -> Appraisal: ...


def get_appraiser() -> Appraiser:
    return cast(Appraiser, current_app.extensions["services"].ai_engine)
