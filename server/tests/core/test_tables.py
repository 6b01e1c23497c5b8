import gzip
from decimal import Decimal

import pytest

from soglia.core.numbers import parse_number
from soglia.core.tables import InputFileError, read_table


def read_prices(path, content):
    path.write_bytes(content)
    return [
        (row.get_text("zone_name"), row.get_number("price", 100, 10_000))
        for row in read_table(path, ["zone_name", "price"])
    ]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("zone_name;price;\nCittà;4700,5;\n", id="semicolons"),
        pytest.param("zone_name\tprice\rCittà\t4700.5", id="tabs and carriage returns"),
        pytest.param('\ufeff"zone_name","price"\r\n"Città","4,700.50"\r\n', id="quotes and BOM"),
        pytest.param("Prices; 2026\n\nzone_name,price\n,\nCittà,4700.5\n\n", id="title and gaps"),
        pytest.param("PRICE, Note, Zone Name\n4700.5, x, Città \n", id="edited header"),
    ],
)
def test_a_table_reads_the_same_however_it_was_saved(tmp_path, text):
    assert read_prices(tmp_path / "prices.csv", text.encode()) == [("Città", Decimal("4700.5"))]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "line 1: expected a UTF-8 CSV header with the columns zone_name, price"),
        (b"zone_name,price,Price\n", "line 1: the column price is repeated"),
        (b"zone_name,price\nCitt\xe0,200\n", "line 2: zone_name .* is not UTF-8"),
        (b"zone_name,price\nA\0,200\n", "line 2: zone_name .* contains a NUL"),
        (b"zone_name,price\nA,200,5\n", "line 2: the row has more cells"),
        (b'zone_name,price\n"A,200\nB,300\n', "line 2: invalid CSV"),
        (b'zone_name,price\n"A\nB",200\n\nC\n', "line 5: price is empty"),
    ],
)
def test_an_invalid_table_names_the_line_and_cause(tmp_path, content, expected_message):
    with pytest.raises(InputFileError, match=expected_message):
        read_prices(tmp_path / "prices.csv", content)


def test_accents_and_apostrophes_have_one_form(tmp_path):
    text = "zone_name,price\nCitta\N{COMBINING GRAVE ACCENT} d’Europa,200\n"

    assert read_prices(tmp_path / "prices.csv", text.encode()) == [("Città d'Europa", 200)]


def test_a_truncated_archive_is_refused(tmp_path):
    content = gzip.compress(b"zone_name,price\nA,200\n")[:-10]

    with pytest.raises(InputFileError, match="cannot read the file"):
        read_prices(tmp_path / "prices.csv.gz", content)


@pytest.mark.parametrize(
    "text", ["4700", "4.700", "4,700", "4 700", "€ 4.700,00", "4,700.00", "4700,0", "4.7E+03"]
)
def test_a_number_reads_the_same_in_either_notation(text):
    assert parse_number(text, 50, 100_000) == 4700


def test_the_range_identifies_a_decimal_mark():
    assert parse_number("41,905", 35, 48) == Decimal("41.905")


def test_a_number_with_two_readings_in_range_is_refused():
    with pytest.raises(ValueError, match=r"ambiguous; write 4\.7 or 4700"):
        parse_number("4.700", 0, 10_000)


@pytest.mark.parametrize("text", ["NaN", "inf", "4.70.0", "4,700,00", "12 euro"])
def test_other_text_is_not_a_number(text):
    with pytest.raises(ValueError, match="not a number"):
        parse_number(text, 0, 10_000)
