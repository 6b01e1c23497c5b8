"""A quote as a PDF. Owners send it to builders, so it omits the home's value."""

from decimal import Decimal

from soglia.core.clock import ITALY_TIME_ZONE
from soglia.core.formatting import Formatter, Language
from soglia.core.pdf import Column, Figure, PdfReport
from soglia.renovation.pricing import QuoteGroup
from soglia.renovation.report_text import REPORT_TEXT
from soglia.renovation.schemas import QuoteResponse


def build_report(quote: QuoteResponse, address: str, language: Language) -> PdfReport:
    text = REPORT_TEXT[language]
    formatter = Formatter(language)
    date = formatter.format_date(quote.created_at.astimezone(ITALY_TIME_ZONE).date())
    report = PdfReport(
        title=text["title"],
        subtitle=f"{address} · {date}",
        footer=text["footer"].format(publisher=quote.publisher, edition=quote.edition),
        language=language,
    )
    _add_overview(report, quote, formatter)
    _add_totals(report, quote, formatter)
    for group in quote.groups:
        _add_group(report, group, formatter)
    return report


def _add_overview(report: PdfReport, quote: QuoteResponse, formatter: Formatter) -> None:
    text = REPORT_TEXT[formatter.language]
    plan = quote.plan
    report.add_figures(
        [
            Figure(text[name], formatter.format_euros(amount), text["inclusive"])
            for name, amount in [("total", quote.total), ("low", quote.low), ("high", quote.high)]
        ]
    )
    scope = text["scope"].format(
        area=formatter.format_number(plan.area_m2),
        rooms=plan.rooms,
        bathrooms=plan.bathrooms,
        kitchen=text["included" if plan.includes_kitchen else "excluded"],
        finish=text[plan.finish],
    )
    area_note = quote.area_note.get_translation(formatter.language)
    report.add_paragraph(f"{scope}\n{area_note} {text['exclusions']}")


def _add_totals(report: PdfReport, quote: QuoteResponse, formatter: Formatter) -> None:
    text = REPORT_TEXT[formatter.language]

    def format_row(label: str, amount: Decimal) -> list[str]:
        return [label, formatter.format_euros(amount, with_cents=True)]

    rows = [format_row(text[group.name], group.amount) for group in quote.groups]
    if quote.fees:
        rows.append(format_row(text["fees"], quote.fees))
    for line in quote.vat:
        label = text["vat"].format(
            rate=formatter.format_percent(line.rate * 100),
            amount=formatter.format_euros(line.taxable_amount, with_cents=True),
        )
        rows.append(format_row(label, line.amount))
    report.add_heading(text["summary"])
    columns = [Column(text["item"], 4), Column(text["amount"], 1, is_numeric=True)]
    report.add_table(columns, rows, total_row=format_row(text["total"], quote.total))


def _add_group(report: PdfReport, group: QuoteGroup, formatter: Formatter) -> None:
    text = REPORT_TEXT[formatter.language]
    columns = [
        Column(text["code"], 28),
        Column(text["item"], 68),
        Column(text["quantity"], 25, is_numeric=True),
        Column(text["unit_price"], 26, is_numeric=True),
        Column(text["amount"], 27, is_numeric=True),
    ]
    rows = [
        [
            line.code,
            line.label.get_translation(formatter.language),
            f"{formatter.format_number(line.quantity)} {text[line.unit]}",
            formatter.format_euros(line.unit_price, with_cents=True),
            formatter.format_euros(line.amount, with_cents=True),
        ]
        for line in group.lines
    ]
    subtotal = formatter.format_euros(group.amount, with_cents=True)
    report.add_heading(text[group.name])
    report.add_paragraph(group.note.get_translation(formatter.language))
    report.add_table(columns, rows, total_row=["", text["subtotal"], "", "", subtotal])
