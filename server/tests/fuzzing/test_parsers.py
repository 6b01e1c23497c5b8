"""Each parser returns a result or raises its own error, whatever the input."""

from contextlib import suppress
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from soglia.addresses.dictation import normalize_dictation
from soglia.addresses.query_parsing import parse_query
from soglia.bill_reading.schemas import BillReadingResponse
from soglia.bill_reading.service import _round_consumption
from soglia.city_import.omi import read_omi_directory
from soglia.core.numbers import parse_number
from soglia.core.tables import InputFileError
from tests.support.bill_pages import GAS_BILL_LINES, read_text
from tests.support.city_files import CITY_CODE, write_city
from tests.support.fuzzing import build_fuzz_settings, generate_text

NUMBER_TOKENS = ["€", "+", "-", "e", "E9", "'", "’", "000", "٣", "²", "nan", "inf", "9" * 30]
ADDRESS_TOKENS = [
    *["via", "v.", "p.zza", "s.", "del", "pigneto", "XX", "venti", "settembre", "MMMM", "primo"],
    *["n.", "civico", "4/A", "bis", "snc", "int.", "scala", "00184", "Roma", "’", "٣", "²", "½"],
    *["ottantatré", "cento", "mille", "barra", "km", "0", "9" * 30],
]
BILL_TOKENS = [
    *GAS_BILL_LINES,
    *["Totale da pagare", "Importo", "Totale bolletta", "a credito", "IVA", "€", "euro", "EUR"],
    *["Consumo", "Lettura precedente", "Lettura attuale", "kWh", "Smc", "mc", "energia elettrica"],
    *["Periodo", "dal", "al", "bimestre", "trimestre", "anno", "marzo", "dic", "2026", "TARI"],
    *["1ª rata", "rata unica", "scadenza", "31/02/2026", "29.02.00", "01/01/0001", "31/12/9999"],
    *["84,20", "-0,00", "1.234,56", "1,234.56", "٣,٣٣", "²", "9" * 30, "9" * 30 + ",99"],
]
OMI_FRAGMENTS = [
    *[b";", b",", b'"', b"'", b"\n", b"\r", b"\0", b"\xff", b"\xef\xbb\xbf", b" ", b"(", b")"],
    *[b"-", b"0", b"9" * 30, b"1e99", b"nan", b"<", b"&", b"<Polygon/>", b"B1", b"15,40,0 "],
]
KML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n'


@build_fuzz_settings(100)
@given(generate_text(NUMBER_TOKENS, max_token_count=4))
def test_number_is_in_range_or_named_in_the_error(text):
    try:
        outcome = parse_number(text, -1000, 100_000)
    except ValueError as error:
        outcome = str(error)

    assert -1000 <= outcome <= 100_000 if isinstance(outcome, Decimal) else repr(text) in outcome


@pytest.mark.usefixtures("sample_rome")
@build_fuzz_settings(40)
@given(address=generate_text(ADDRESS_TOKENS))
def test_any_address_is_searched_or_refused(client, app, monkeypatch, address):
    monkeypatch.setattr(app.extensions["settings"], "requests_per_minute", 1_000_000)

    response = client.get("/addresses", query_string={"query": address})

    assert response.status_code == 200 or list(response.json["fields"]) == ["query"]


@build_fuzz_settings(100)
@given(generate_text(ADDRESS_TOKENS))
def test_any_dictation_parses_to_street_names(text):
    queries = parse_query(normalize_dictation(text), {"roma"})

    assert all(query.name_words for query in queries)


@build_fuzz_settings(60)
@given(st.lists(generate_text(BILL_TOKENS, max_token_count=25), min_size=1, max_size=2))
def test_any_bill_text_gives_a_valid_reading(page_texts):
    reading = read_text(*page_texts)

    assert reading.period is None or reading.period.value.start <= reading.period.value.end
    if reading.amount:
        assert BillReadingResponse.model_validate(_round_consumption(reading)).amount.value >= 0


@pytest.fixture(scope="module")
def omi_directory(tmp_path_factory):
    directory = write_city(tmp_path_factory.mktemp("city")) / "omi"
    outlines_path = directory / "2026-1" / f"{CITY_CODE}.kml"
    outlines_path.write_text(KML_DECLARATION + outlines_path.read_text())
    return directory


@build_fuzz_settings(100)
@given(
    file_name=st.sampled_from(["QI_20261_VALORI.csv", "QI_20261_ZONE.csv", f"{CITY_CODE}.kml"]),
    edits=st.lists(
        st.tuples(
            st.integers(0, 1000),
            st.integers(0, 8),
            st.sampled_from(OMI_FRAGMENTS) | st.binary(max_size=4),
        ),
        min_size=1,
        max_size=3,
    ),
)
def test_corrupt_omi_file_gives_valid_zones_or_an_input_error(omi_directory, file_name, edits):
    path = omi_directory / "2026-1" / file_name
    original_content = path.read_bytes()
    content = bytearray(original_content)
    for offset, deleted_length, fragment in edits:
        start = offset % len(content)
        content[start : start + deleted_length] = fragment
    path.write_bytes(content)

    try:
        with suppress(InputFileError):
            _semesters, zones = read_omi_directory(omi_directory, CITY_CODE)
            assert all(zone.name and zone.outline.is_valid for zone in zones)
    finally:
        path.write_bytes(original_content)
