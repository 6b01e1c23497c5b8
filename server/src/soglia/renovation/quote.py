"""A whole quote: the priced works, then fees, VAT, the range and the added value."""

from collections.abc import Sequence
from decimal import Decimal

from soglia.core.schemas import Euros, ResponseSchema
from soglia.renovation.added_value import AddedValue, estimate_added_value
from soglia.renovation.parameters import ASSUMPTIONS, PRICE_LIST, RATES, TranslatedText
from soglia.renovation.plan import RenovationPlan, RenovationWork
from soglia.renovation.pricing import (
    QuoteGroup,
    format_note,
    price_plan,
    round_estimate,
    round_to_hundredths,
)
from soglia.valuation.features import HomeFeatures

WORKS_WITH_FEES = {
    RenovationWork.LAYOUT,
    RenovationWork.BATHROOMS,
    RenovationWork.WIRING,
    RenovationWork.HEATING,
}

SIGNIFICANT_GOODS_CODE_PREFIXES = (
    *("A16.", "A17."),  # Doors and windows.
    *("E0106", "E0107", "E0108", "E0118"),  # Sanitary ware.
    *("E02001a", "E02001g"),  # Boiler.
    "E03055",  # Air conditioners.
)


class VatLine(ResponseSchema):
    """`rate` is a ratio."""

    rate: float
    taxable_amount: Euros
    amount: Euros


class Quote(ResponseSchema):
    """`total` is `works_amount` + `fees` + `vat`. `added_value` is null without a valuation."""

    plan: RenovationPlan
    groups: list[QuoteGroup]
    works_amount: Euros
    fees: Euros
    vat: list[VatLine]
    total: Euros
    low: Euros
    high: Euros
    added_value: AddedValue | None
    area_note: TranslatedText
    publisher: str
    edition: str


def compute_quote(
    plan: RenovationPlan, features: HomeFeatures, current_value: Decimal | None
) -> Quote:
    groups = price_plan(plan)
    works_amount = sum((group.amount for group in groups), Decimal(0))
    fees = _compute_fees(plan, works_amount)
    vat = compute_vat(works_amount, _estimate_goods_amount(groups), fees)
    total = works_amount + fees + sum(line.amount for line in vat)
    return Quote(
        plan=plan,
        groups=groups,
        works_amount=works_amount,
        fees=fees,
        vat=vat,
        total=total,
        low=round_estimate(total * RATES.range_low),
        high=round_estimate(total * RATES.range_high),
        added_value=estimate_added_value(plan, features, current_value) if current_value else None,
        area_note=format_note(ASSUMPTIONS.area_note),
        publisher=PRICE_LIST.publisher,
        edition=PRICE_LIST.edition,
    )


def compute_vat(works_amount: Decimal, goods_amount: Decimal, fees: Decimal) -> list[VatLine]:
    """`goods_amount` has the reduced rate only up to the rest of `works_amount`; `fees` never."""
    excess_goods_amount = max(goods_amount - (works_amount - goods_amount), Decimal(0))
    taxable_amounts = {
        RATES.reduced_vat: works_amount - excess_goods_amount,
        RATES.standard_vat: excess_goods_amount + fees,
    }
    return [
        VatLine(rate=float(rate), taxable_amount=amount, amount=round_to_hundredths(amount * rate))
        for rate, amount in taxable_amounts.items()
        if amount
    ]


def _estimate_goods_amount(groups: Sequence[QuoteGroup]) -> Decimal:
    fitted_amount = sum(
        line.amount
        for group in groups
        for line in group.lines
        if line.code.startswith(SIGNIFICANT_GOODS_CODE_PREFIXES)
    )
    return round_to_hundredths(fitted_amount * RATES.goods_share)


def _compute_fees(plan: RenovationPlan, works_amount: Decimal) -> Decimal:
    if WORKS_WITH_FEES.isdisjoint(plan.works):
        return Decimal(0)
    return round_to_hundredths(max(works_amount * RATES.fee_share, RATES.minimum_fee))
