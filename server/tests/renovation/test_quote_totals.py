from decimal import Decimal

import pytest
from hypothesis import given, settings, strategies

from soglia.renovation.plan import FinishLevel, RenovationWork
from soglia.renovation.quote import compute_vat
from tests.support.renovation import quote_works


@settings(derandomize=True, max_examples=50, deadline=None)
@given(
    works=strategies.sets(strategies.sampled_from(RenovationWork), min_size=1),
    area_m2=strategies.decimals(2, 2000, places=2),
    bathrooms=strategies.integers(1, 20),
    finish=strategies.sampled_from(FinishLevel),
)
def test_positive_lines_fees_and_vat_sum_to_a_total_inside_the_range(
    works, area_m2, bathrooms, finish
):
    quote = quote_works(*works, area_m2=area_m2, bathrooms=bathrooms, finish=finish)
    amounts = [line.amount for group in quote.groups for line in group.lines]

    assert min(amounts) > 0
    assert sum(amounts) + quote.fees + sum(line.amount for line in quote.vat) == quote.total
    assert quote.low < quote.total < quote.high


@pytest.mark.parametrize("work", RenovationWork)
def test_a_better_finish_never_costs_less(work):
    totals = [quote_works(work, finish=finish).total for finish in FinishLevel]

    assert totals == sorted(totals)


@pytest.mark.parametrize(
    ("goods_amount", "expected"),
    [(4000, [(0.1, 1000)]), (5000, [(0.1, 1000)]), (6000, [(0.1, 800), (0.22, 440)])],
)
def test_goods_have_reduced_vat_up_to_the_rest_of_the_job(goods_amount, expected):
    vat = compute_vat(Decimal(10_000), Decimal(goods_amount), fees=Decimal(0))

    assert [(line.rate, line.amount) for line in vat] == expected


def test_windows_alone_are_partly_taxed_at_the_standard_rate():
    assert [line.rate for line in quote_works("windows").vat] == [0.1, 0.22]


def test_fees_are_taxed_at_the_standard_rate():
    quote = quote_works("layout")

    assert (quote.vat[-1].rate, quote.vat[-1].taxable_amount) == (0.22, quote.fees)


@pytest.mark.parametrize(("work", "expected"), [("painting", 0), ("bathrooms", 1000)])
def test_only_building_work_has_the_minimum_fee(work, expected):
    assert quote_works(work).fees == expected


def test_fees_of_a_large_job_are_8_percent():
    quote = quote_works(*RenovationWork)

    assert round(quote.fees / quote.works_amount, 4) == Decimal("0.08")
