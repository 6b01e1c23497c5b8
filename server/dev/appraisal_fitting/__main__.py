"""Run `uv run python -m dev.appraisal_fitting fit` or `evaluate`."""

import hashlib
from collections.abc import Callable, Sequence
from functools import partial

import click

from dev.appraisal_fitting.adjustments import fit_energy_model, fit_lift_model
from dev.appraisal_fitting.cross_validation import Prediction, cross_validate
from dev.appraisal_fitting.listings import Listing, read_training_data
from dev.appraisal_fitting.metrics import generate_segments, measure_accuracy
from dev.appraisal_fitting.prices import fit_price_model
from dev.appraisal_fitting.scenarios import remove_details, remove_location
from dev.cities import get_city_data_directory
from soglia.appraisal.model.parameters import MODEL_PATH, AppraisalModel
from soglia.appraisal.model.prices import PriceModel
from soglia.core.tables import InputFileError


@click.group()
def cli() -> None:
    """Fit or evaluate the appraisal model on rome/ and listings/ in CITY_DATA_DIRECTORY."""


@cli.command("fit")
def write_model() -> None:
    """Fit on every listing and rewrite data/appraisal_model.json."""
    listings, fit_prices = _prepare_fitting()
    validation = cross_validate(listings, fit_prices)
    predictions = [validation.predict(listing) for listing in listings]
    prices, ranges = fit_prices(listings), validation.pooled_ranges
    digest = hashlib.sha256((prices.model_dump_json() + ranges.model_dump_json()).encode())
    model = AppraisalModel(
        version=f"appraisal-{digest.hexdigest()[:8]}",
        accuracy=measure_accuracy(predictions),
        ranges=ranges,
        prices=prices,
    )
    MODEL_PATH.write_text(f"{model.model_dump_json()}\n", encoding="utf-8")
    _print_accuracy(model.version, predictions)


@cli.command("evaluate")
def print_evaluation() -> None:
    """Print the cross-validated error and range coverage by segment."""
    listings, fit_prices = _prepare_fitting()
    validation = cross_validate(listings, fit_prices)
    predictions = [validation.predict(listing) for listing in listings]
    _print_accuracy("all", predictions)
    for name, segment in generate_segments(predictions):
        _print_accuracy(name, segment)
    _print_accuracy(
        "address and area only", [validation.predict(remove_details(item)) for item in listings]
    )
    _print_accuracy(
        "without location", [validation.predict(remove_location(item)) for item in listings]
    )


def _prepare_fitting() -> tuple[list[Listing], Callable[[Sequence[Listing]], PriceModel]]:
    """Return the geocoded listings and a function that fits a price model to any subset."""
    try:
        data = read_training_data(get_city_data_directory())
    except InputFileError as error:
        raise click.ClickException(
            f"{error}. CITY_DATA_DIRECTORY needs rome/ and listings/."
        ) from None
    return data.listings, partial(
        fit_price_model,
        metro_stations=data.metro_stations,
        lift=fit_lift_model(data.lift_listings),
        energy=fit_energy_model(data.energy_listings),
    )


def _print_accuracy(name: str, predictions: Sequence[Prediction]) -> None:
    accuracy = measure_accuracy(predictions)
    click.echo(
        f"{name:34}{accuracy.listing_count:6} listings"
        f"  median error {accuracy.median_error_pct:4}%"
        f"  zone price alone {accuracy.zone_price_error_pct}%"
        f"  coverage {accuracy.range_coverage_pct}%"
    )


if __name__ == "__main__":
    cli()
