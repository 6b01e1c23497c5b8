"""Predicts each listing with models that were fitted on the other folds."""

import math
import random
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass

import numpy as np

from dev.appraisal_fitting.listings import Listing
from dev.appraisal_fitting.ranges import fit_range_model
from dev.appraisal_fitting.scenarios import remove_location, remove_random_details
from soglia.appraisal.model.comparables import compute_residual
from soglia.appraisal.model.prices import PriceModel
from soglia.appraisal.model.ranges import RangeModel, encode_uncertainty


@dataclass(frozen=True)
class Prediction:
    listing: Listing
    asking_price: float
    is_covered: bool


@dataclass(frozen=True)
class CrossValidation:
    """The mappings are keyed by the held-out fold. `pooled_ranges` uses every fold's residuals."""

    prices: Mapping[int, PriceModel]
    ranges: Mapping[int, RangeModel]
    pooled_ranges: RangeModel

    def predict(self, listing: Listing) -> Prediction:
        prices = self.prices[listing.fold]
        location = prices.location.find_location(listing.home)
        residual = compute_residual(listing, prices)
        low, high = self.ranges[listing.fold].compute_multipliers(
            listing.home, location, listing.log_ratio - residual
        )
        ratio = math.exp(residual)
        return Prediction(listing, float(listing.asking_price) / ratio, low <= ratio <= high)


def cross_validate(
    listings: Sequence[Listing], fit_prices: Callable[[Sequence[Listing]], PriceModel]
) -> CrossValidation:
    """Ranges are fitted to each listing as published, with fewer details, and without location."""
    folds = sorted({listing.fold for listing in listings})
    prices = {fold: fit_prices([item for item in listings if item.fold != fold]) for fold in folds}
    generator = random.Random(0)
    cases = [
        *listings,
        *(remove_random_details(listing, generator) for listing in listings),
        *map(remove_location, listings),
    ]
    residuals = np.array([compute_residual(case, prices[case.fold]) for case in cases])
    locations = [prices[case.fold].location.find_location(case.home) for case in cases]
    matrix = np.array(
        [
            encode_uncertainty(case.home, location, case.log_ratio - residual)
            for case, location, residual in zip(cases, locations, residuals, strict=True)
        ]
    )
    case_folds = np.array([case.fold for case in cases])
    ranges = {
        fold: fit_range_model(matrix[case_folds != fold], residuals[case_folds != fold])
        for fold in folds
    }
    return CrossValidation(prices, ranges, fit_range_model(matrix, residuals))
