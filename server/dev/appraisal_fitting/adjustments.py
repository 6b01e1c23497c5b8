"""Fits the lift and energy effects, net of the other features and the neighbourhood."""

from collections.abc import Sequence
from decimal import Decimal

import numpy as np

from dev.appraisal_fitting.listings import NeighbourhoodListing
from dev.appraisal_fitting.regression import NON_NEGATIVE_SEGMENTS, STORED_DECIMALS, fit_regression
from soglia.appraisal.model.adjustments import (
    HIGHEST_LIFT_BAND,
    EnergyModel,
    LiftModel,
    get_lift_band,
)
from soglia.appraisal.model.encoding import FloatArray, encode_features, expand_segments
from soglia.appraisal.model.predictors import LinearModel
from soglia.valuation.features import EnergyClass, HomeFeatures

LIFT_BANDS = range(1, HIGHEST_LIFT_BAND + 1)
ENERGY_RANKS = {energy_class: rank for rank, energy_class in enumerate(reversed(EnergyClass))}
PRIOR_DEVIATIONS = {"neighbourhood": 0.4}


def fit_lift_model(listings: Sequence[NeighbourhoodListing]) -> LiftModel:
    homes = [listing.features for listing in listings]
    gaps = _fit_step_sizes(listings, [_encode_lift_steps(home) for home in homes]).cumsum()
    with_lift, without_lift = {}, {}
    for band, gap in zip(LIFT_BANDS, gaps, strict=True):
        lift_share = np.mean([bool(home.lift) for home in homes if get_lift_band(home) == band])
        with_lift[band] = round(gap * (1 - lift_share), STORED_DECIMALS)
        without_lift[band] = round(-gap * lift_share, STORED_DECIMALS)
    return LiftModel(with_lift=with_lift, without_lift=without_lift)


def fit_energy_model(listings: Sequence[NeighbourhoodListing]) -> EnergyModel:
    """The listings have a single class A, so A1 to A4 share its effect."""
    rated = [listing for listing in listings if listing.features.energy_class]
    homes = [listing.features for listing in rated]
    ranks = [ENERGY_RANKS[home.energy_class] for home in homes if home.energy_class]
    steps = [
        [*(rank >= step for step in ENERGY_RANKS.values()), *_encode_lift_steps(home)]
        for home, rank in zip(homes, ranks, strict=True)
    ]
    effects = _fit_step_sizes(rated, steps)[: len(ENERGY_RANKS)].cumsum().round(STORED_DECIMALS)
    age_matrix = encode_features(
        HomeFeatures(Decimal(1), condition=home.condition, year=home.year) for home in homes
    )
    return EnergyModel(
        class_effects=dict(zip(ENERGY_RANKS, effects.tolist(), strict=True)),
        typical_effect=_fit_within_neighbourhoods(
            rated, expand_segments(age_matrix), NON_NEGATIVE_SEGMENTS, effects[ranks]
        ),
    )


def _encode_lift_steps(home: HomeFeatures) -> list[float]:
    """Return -1 for each band up to the home's, if it has no lift."""
    return [-float(not home.lift and get_lift_band(home) >= band) for band in LIFT_BANDS]


def _fit_step_sizes(
    listings: Sequence[NeighbourhoodListing], steps: Sequence[Sequence[float]]
) -> FloatArray:
    """Return the non-negative effect of each column of `steps` on the log price."""
    step_count = len(steps[0])
    segments = expand_segments(encode_features(listing.features for listing in listings))
    model = _fit_within_neighbourhoods(
        listings,
        np.hstack([segments, steps]),
        [*NON_NEGATIVE_SEGMENTS, *[True] * step_count],
        np.array([listing.log_eur_m2 for listing in listings]),
    )
    return np.array(model.coefficients[-step_count:])


def _fit_within_neighbourhoods(
    listings: Sequence[NeighbourhoodListing],
    matrix: FloatArray,
    is_non_negative: Sequence[bool],
    targets: FloatArray,
) -> LinearModel:
    terms = [{("neighbourhood", listing.neighbourhood): 1.0} for listing in listings]
    return fit_regression(matrix, is_non_negative, terms, PRIOR_DEVIATIONS, targets).dense
