from datetime import date
from decimal import Decimal

from soglia.homes.models import Valuation
from soglia.homes.value_history import build_value_history, compute_value_year_ago

ZONE_PRICES = {"2025-2": Decimal(3800), "2026-1": Decimal(4000), "2026-2": Decimal(4100)}


def build_valuation(day, semester, value, factors=()):
    return Valuation(
        date=date.fromisoformat(day),
        semester=semester,
        zone_eur_m2=ZONE_PRICES[semester],
        value=Decimal(value),
        factors=list(factors),
    )


def list_points(*valuations):
    points = build_value_history(valuations, ZONE_PRICES)
    return [(str(point.date), point.value, point.is_reconstructed) for point in points]


def test_a_semester_published_after_the_home_was_added_appears_only_as_recorded():
    points = list_points(
        build_valuation("2027-01-10", "2026-1", 320_000),
        build_valuation("2027-03-16", "2026-2", 328_000),
    )

    assert points == [
        ("2025-12-31", 304_000, True),
        ("2026-06-30", 320_000, True),
        ("2027-01-10", 320_000, False),
        ("2027-03-16", 328_000, False),
    ]


def test_new_factors_rescale_the_history_instead_of_showing_as_growth():
    points = list_points(
        build_valuation("2027-01-10", "2026-1", 320_000),
        build_valuation("2027-02-01", "2026-1", 336_000, [{"name": "floor", "delta_pct": 5.0}]),
    )

    assert [value for _, value, _ in points] == [319_200, 336_000, 336_000]


def test_a_day_with_two_valuations_shows_the_last():
    points = list_points(
        build_valuation("2027-03-16", "2026-1", 320_000),
        build_valuation("2027-03-16", "2026-2", 328_000),
    )

    assert points[-2:] == [("2026-06-30", 320_000, True), ("2027-03-16", 328_000, False)]


def test_the_value_a_year_ago_is_unknown_without_that_semesters_quotation():
    valuation = build_valuation("2027-01-10", "2026-1", 320_000)

    assert compute_value_year_ago(valuation, ZONE_PRICES) is None
