"""The PDF of an appraisal. Its text is in `report_text/<language>.toml`."""

import tomllib
from decimal import Decimal
from functools import cache
from importlib.resources import files
from typing import Any

from soglia.core.formatting import Formatter, Language
from soglia.core.pdf import Column, Figure, PdfReport
from soglia.homes.appraisal_models import AppraisalRecord
from soglia.homes.models import Valuation
from soglia.valuation.estimate import FactorName, apply_deltas


@cache
def _load_text(language: Language) -> dict[str, Any]:
    path = files("soglia.appraisal") / "report_text" / f"{language}.toml"
    return tomllib.loads(path.read_text("utf-8"))


class AppraisalReport:
    def __init__(self, valuation: Valuation, record: AppraisalRecord, language: Language) -> None:
        self._valuation = valuation
        self._record = record
        self._formatter = Formatter(language)
        self._text = _load_text(language)

    def build_pdf(self) -> PdfReport:
        text = self._text
        pdf = PdfReport(
            title=self._record.address,
            subtitle=text["subtitle"].format(
                date=self._formatter.format_date(self._record.date), zone=self._record.zone_name
            ),
            footer=text["footer"],
            language=self._formatter.language,
        )
        if self._valuation.is_outdated:
            pdf.add_heading(text["outdated"])
        elif self._valuation.id != self._record.id:
            date = self._formatter.format_date(self._valuation.date)
            pdf.add_paragraph(text["carried_forward"].format(date=date))
        self._add_figures(pdf)
        self._add_factors(pdf)
        self._add_method(pdf)
        return pdf

    def _add_figures(self, pdf: PdfReport) -> None:
        valuation = self._valuation
        figures = [self._build_figure("value", valuation.value, valuation.low, valuation.high)]
        low, high = valuation.asking_price_low, valuation.asking_price_high
        if valuation.asking_price and low and high:
            figures.append(self._build_figure("asking_price", valuation.asking_price, low, high))
        pdf.add_figures(figures)

    def _build_figure(self, text_key: str, amount: Decimal, low: Decimal, high: Decimal) -> Figure:
        format_euros = self._formatter.format_euros
        detail = self._text["range"].format(low=format_euros(low), high=format_euros(high))
        return Figure(self._text[text_key], format_euros(amount), detail)

    def _add_factors(self, pdf: PdfReport) -> None:
        valuation, formatter, text = self._valuation, self._formatter, self._text["table"]
        area = formatter.format_number(valuation.area_m2)
        base_detail = f"{area} m² × {formatter.format_euros(valuation.zone_eur_m2)}/m²"
        rows = [[text["base"], base_detail, "", formatter.format_euros(valuation.base_value)]]
        deltas = [factor["delta_pct"] for factor in valuation.factors]
        for count, factor in enumerate(valuation.factors, start=1):
            subtotal = apply_deltas(valuation.area_m2 * valuation.zone_eur_m2, deltas[:count])
            displayed_delta = round(factor["delta_pct"], 1)
            rows.append(
                [
                    self._describe_feature(factor["name"]),
                    self._describe_reason(factor["name"], displayed_delta),
                    formatter.format_percent(displayed_delta, signed=True),
                    formatter.format_euros(subtotal),
                ]
            )
        columns = [
            Column(text["factor"], 6),
            Column(text["reason"], 8),
            Column(text["effect"], 2, is_numeric=True),
            Column(text["value"], 3, is_numeric=True),
        ]
        unit_price = f"{formatter.format_euros(valuation.value / valuation.area_m2)}/m²"
        total_row = [self._text["value"], unit_price, "", formatter.format_euros(valuation.value)]
        pdf.add_heading(text["heading"])
        pdf.add_table(columns, rows, total_row)

    def _describe_feature(self, name: FactorName) -> str:
        features = self._record.features
        value_by_name = {
            FactorName.PROPERTY_TYPE: features.property_type,
            FactorName.ROOMS: features.rooms,
            FactorName.BATHROOMS: features.bathrooms,
            FactorName.FLOOR: features.floor,
            FactorName.LIFT: features.lift,
            FactorName.CONDITION: features.condition,
            FactorName.YEAR: features.year,
            FactorName.ENERGY: features.energy_class,
            FactorName.COMPARABLES: self._record.comparable_count,
        }
        text = self._text["factors"][name]
        value = value_by_name.get(name)
        if value is None:
            return str(text["name"])
        return f"{text['name']}: {text.get('values', {}).get(str(value), value)}"

    def _describe_reason(self, name: FactorName, delta_pct: float) -> str:
        reasons = self._text["default_reasons"] | self._text["factors"][name]
        if delta_pct == 0:
            return str(reasons["neutral"])
        return str(reasons["raises" if delta_pct > 0 else "lowers"])

    def _add_method(self, pdf: PdfReport) -> None:
        method, limits = self._text["method"], self._text["limits"]
        year, half = self._valuation.semester.split("-")
        pdf.add_heading(method["heading"])
        pdf.add_paragraph(method["body"].format(half=method["halves"][half], year=year))
        error = self._formatter.format_percent(self._record.median_error_pct)
        pdf.add_heading(limits["heading"])
        pdf.add_paragraph(limits["body"].format(error=error))
        if not self._record.is_in_fitted_area:
            pdf.add_paragraph(limits["outside_fitted_area"])
