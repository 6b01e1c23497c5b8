"""Prices a plan's quantities at the tariff's unit prices."""

from decimal import ROUND_HALF_UP, Context, Decimal
from functools import cache

from soglia.core.formatting import Formatter, Language
from soglia.core.schemas import Euros, ResponseSchema
from soglia.renovation.parameters import (
    ASSUMPTIONS,
    DIMENSIONS,
    PRICE_LIST,
    GroupName,
    TariffUnit,
    TranslatedText,
)
from soglia.renovation.plan import Quantity, RenovationPlan
from soglia.renovation.quantities import measure_plan


class QuoteLine(ResponseSchema):
    code: str
    label: TranslatedText
    quantity: Quantity
    unit: TariffUnit
    unit_price: Euros
    amount: Euros


class QuoteGroup(ResponseSchema):
    """`note` states the assumptions behind the quantities."""

    name: GroupName
    note: TranslatedText
    lines: list[QuoteLine]
    amount: Euros


def round_to_hundredths(number: Decimal | int) -> Decimal:
    return Decimal(number).quantize(Decimal("0.01"), ROUND_HALF_UP)


def round_estimate(amount: Decimal) -> Decimal:
    """Round to whole euros with two significant digits."""
    return Decimal(round(Context(prec=2).create_decimal(amount)))


def price_plan(plan: RenovationPlan) -> list[QuoteGroup]:
    """Return the priced groups, without the lines and groups whose quantity is 0."""
    groups = []
    for name, quantities in measure_plan(plan).items():
        lines = [_price_item(code, quantity) for code, quantity in quantities.items() if quantity]
        if lines:
            note = format_note(ASSUMPTIONS.group_notes[name])
            amount = sum((line.amount for line in lines), Decimal(0))
            groups.append(QuoteGroup(name=name, note=note, lines=lines, amount=amount))
    return groups


def format_note(template: TranslatedText) -> TranslatedText:
    """Replace each placeholder of `template` with that dimension, in each language's notation."""
    return TranslatedText(
        en=template.en.format_map(_format_dimensions("en")),
        it=template.it.format_map(_format_dimensions("it")),
    )


@cache
def _format_dimensions(language: Language) -> dict[str, str]:
    return {name: Formatter(language).format_number(value) for name, value in DIMENSIONS}


def _price_item(code: str, quantity: Decimal | int) -> QuoteLine:
    item = PRICE_LIST.items[code]
    billed_quantity = round_to_hundredths(quantity)
    return QuoteLine(
        code=code,
        label=item.label,
        quantity=billed_quantity,
        unit=item.unit,
        unit_price=item.price,
        amount=round_to_hundredths(billed_quantity * item.price),
    )
