"""The typed contents of `data/appraisal_model.json`, which `dev.appraisal_fitting` writes."""

from functools import cache

from soglia.appraisal.model.predictors import FittedParameters
from soglia.appraisal.model.prices import PriceModel
from soglia.appraisal.model.ranges import RangeModel
from soglia.core.paths import DATA_DIRECTORY

MODEL_PATH = DATA_DIRECTORY / "appraisal_model.json"


class Accuracy(FittedParameters):
    """Cross-validated on asking prices. `zone_price_error_pct` is that of area × zone price."""

    median_error_pct: float
    zone_price_error_pct: float
    range_coverage_pct: float
    listing_count: int
    data_year: int


class AppraisalModel(FittedParameters):
    version: str
    accuracy: Accuracy
    ranges: RangeModel
    prices: PriceModel


@cache
def load_model() -> AppraisalModel:
    return AppraisalModel.model_validate_json(MODEL_PATH.read_bytes())
