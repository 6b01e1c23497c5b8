from decimal import Decimal

import pytest

from soglia.core.formatting import Formatter
from soglia.core.pdf import Column, PdfReport
from tests.support.pdfs import read_pdf_text


def create_report(subtitle=""):
    return PdfReport(title="Report", subtitle=subtitle, footer="Footer", language="en")


@pytest.mark.parametrize(
    "text",
    [
        "<b>Via</b> & <img src='x'/>",
        "**Via** __Appia__ [12](link) {nb}",
        r"Via (Appia\) Tj",
        "Sant’Andrea, città, Łódź, Ștefan, Москва, Αθήνα",
    ],
)
def test_user_text_is_printed_literally(text):
    assert text in read_pdf_text(create_report(text).output())


def test_character_without_glyph_is_replaced():
    assert "Casa ? 12" in read_pdf_text(create_report("Casa 🏠 12").output())


def test_long_table_repeats_column_titles_on_each_page():
    report = create_report()

    report.add_table([Column("Item", 1)], [["Row"]] * 50)

    assert read_pdf_text(report.output()).count("Item") == 2


@pytest.mark.parametrize(("language", "expected"), [("en", "€3,700"), ("it", "3.700\xa0€")])
def test_euros_follow_the_language(language, expected):
    assert Formatter(language).format_euros(Decimal(3700)) == expected


@pytest.mark.parametrize(("percent", "expected"), [(4, "+4,0%"), (-2.5, "−2,5%"), (-0.0, "0,0%")])
def test_signed_percent_has_one_decimal(percent, expected):
    assert Formatter("it").format_percent(percent, signed=True) == expected
