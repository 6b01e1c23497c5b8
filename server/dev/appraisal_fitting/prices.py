"""Fits the price model to geocoded listings."""

from collections.abc import Sequence

import numpy as np

from dev.appraisal_fitting.boosting import export_trees, train_booster
from dev.appraisal_fitting.listings import Listing
from dev.appraisal_fitting.regression import NON_NEGATIVE_SEGMENTS, STORED_DECIMALS, fit_regression
from dev.appraisal_fitting.scenarios import remove_fields
from soglia.appraisal.model.adjustments import EnergyModel, LiftModel
from soglia.appraisal.model.encoding import AMENITY_FIELDS, encode_features, expand_segments
from soglia.appraisal.model.location import LocationModel, Point, build_location
from soglia.appraisal.model.predictors import LinearModel
from soglia.appraisal.model.prices import (
    LINEAR_WEIGHT,
    PriceModel,
    build_tree_matrix,
    compute_tree_offsets,
)
from soglia.valuation.features import HomeFeatures

PRIOR_DEVIATIONS = {
    "trend": 1.0,
    "zone": 0.04,
    "grid_3200": 0.12,
    "grid_1600": 0.06,
    "grid_800": 0.055,
    "grid_400": 0.05,
    "grid_200": 0.05,
}


def fit_price_model(
    listings: Sequence[Listing], metro_stations: list[Point], lift: LiftModel, energy: EnergyModel
) -> PriceModel:
    homes = [listing.home for listing in listings]
    features = [home.features for home in homes]
    zone_prices = {home.zone_id: float(home.zone_eur_m2) for home in homes}
    locations = [build_location(home, zone_prices[home.zone_id], metro_stations) for home in homes]
    matrix = encode_features(features)
    segments = expand_segments(matrix)
    # Prediction adds the energy effect back, so condition and year must not include it.
    targets = np.array([listing.log_ratio for listing in listings])
    targets -= energy.compute_effects(features, segments)

    terms = [location.encode_linear_terms() for location in locations]
    regression = fit_regression(segments, NON_NEGATIVE_SEGMENTS, terms, PRIOR_DEVIATIONS, targets)
    location_model = LocationModel(
        zone_prices_eur_m2=dict(sorted(zone_prices.items())),
        metro_stations=metro_stations,
        coefficients=regression.term_coefficients,
    )
    location_effects = np.array([location_model.compute_effect(item) for item in locations])
    booster = train_booster(
        build_tree_matrix(matrix, locations),
        targets - compute_tree_offsets(matrix, location_effects),
    )
    return PriceModel(
        features=regression.dense,
        unknown_effects=_compute_unknown_effects(features, regression.dense),
        lift=lift,
        energy=energy,
        location=location_model,
        mean_location_effect=round(location_effects.mean(), STORED_DECIMALS),
        trees=export_trees(booster),
    )


def _compute_unknown_effects(homes: Sequence[HomeFeatures], model: LinearModel) -> dict[str, float]:
    """Return the mean effect of each field whose `None` is encoded as absent or as `GOOD`.

    Each is capped at the smallest gain that the averaged model guarantees, so that declaring an
    amenity or a renovation never lowers a value.
    """
    predictions = model.predict(expand_segments(encode_features(homes)))
    effects = {}
    for field in ("condition", *AMENITY_FIELDS):
        matrix = encode_features(remove_fields(home, [field]) for home in homes)
        gains = (predictions - model.predict(expand_segments(matrix))).round(STORED_DECIMALS)
        guaranteed_gain = LINEAR_WEIGHT * min(gains[gains > 0], default=0)
        effects[field] = min(round(gains.mean(), STORED_DECIMALS), guaranteed_gain)
    return effects
