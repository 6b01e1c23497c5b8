"""Removes information from listings, to measure the error of a less complete input."""

import random
from collections.abc import Collection
from dataclasses import fields, replace

from dev.appraisal_fitting.listings import Listing
from soglia.valuation.features import HomeFeatures

OPTIONAL_FIELDS = tuple(field.name for field in fields(HomeFeatures) if field.default is None)


def remove_fields(features: HomeFeatures, names: Collection[str]) -> HomeFeatures:
    return HomeFeatures(
        **{name: value for name, value in vars(features).items() if name not in names}
    )


def remove_details(listing: Listing, names: Collection[str] = OPTIONAL_FIELDS) -> Listing:
    features = remove_fields(listing.home.features, names)
    return replace(listing, home=replace(listing.home, features=features))


def remove_random_details(listing: Listing, generator: random.Random) -> Listing:
    field_count = generator.randint(1, len(OPTIONAL_FIELDS))
    return remove_details(listing, generator.sample(OPTIONAL_FIELDS, field_count))


def remove_location(listing: Listing) -> Listing:
    """Keep the zone's price, under a zone id that no model was fitted on."""
    return replace(listing, home=replace(listing.home, zone_id=""))
