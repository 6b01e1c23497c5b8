import csv
import subprocess
import sys
from dataclasses import replace
from decimal import Decimal

import pytest

from soglia.ai_engine import LocalAiEngine
from soglia.appraisal.csv_appraisal import PRICE_COLUMNS
from soglia.appraisal.model.appraise import compute_appraisal
from tests.support.city_files import write_city
from tests.support.located_homes import MILAN_FLAT, change_features

ROW = {
    "note": "first",
    "area_m2": "80",
    "room_count": "3",
    "bathroom_count": "1",
    "floor": "2",
    "condition": "good",
    "year_built": "1965",
    "property_type": "apartment",
    "has_balcony": "1",
    "has_terrace": "0",
    "has_cellar": "0",
    "has_private_garden": "0",
    "has_parking": "0",
    "lat": "40.005",
    "lng": "15.005",
}


@pytest.fixture
def output_path(tmp_path):
    return tmp_path / "output.csv"


@pytest.fixture
def run_command(app, services, monkeypatch, import_city, tmp_path, output_path):
    monkeypatch.setattr(services.ai_engine, "appraise_home", LocalAiEngine().appraise_home)
    import_city(write_city(tmp_path / "city"))

    def run_appraise_csv(rows, *options, delimiter=","):
        input_path = tmp_path / "input.csv"
        lines = [rows[0], *(row.values() for row in rows)]
        input_path.write_text("\n".join(map(delimiter.join, lines)))
        arguments = ["appraise-csv", str(input_path), str(output_path), *options]
        return app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)

    return run_appraise_csv


@pytest.fixture
def appraise_rows(run_command, output_path):
    def read_output(rows, *options, delimiter=","):
        result = run_command(rows, *options, delimiter=delimiter)
        assert result.exit_code == 0, result.output
        return list(csv.DictReader(output_path.read_text().splitlines(), delimiter=delimiter))

    return read_output


def get_prices(row):
    return [row[column] for column in PRICE_COLUMNS]


@pytest.mark.parametrize(("options", "zone_price"), [([], 4100), (["--semester", "2025-1"], 4000)])
def test_appends_the_appraisal_at_the_price_of_the_semester(appraise_rows, options, zone_price):
    home = replace(change_features(MILAN_FLAT, lift=None), zone_eur_m2=Decimal(zone_price))
    expected = compute_appraisal(home)
    [row] = appraise_rows([ROW], *options)
    assert list(map(Decimal, get_prices(row))) == [
        expected.estimate.value,
        expected.asking_price,
        expected.asking_price_low,
        expected.asking_price_high,
    ]


def test_keeps_the_rows_their_order_and_their_cells(appraise_rows):
    rows = [ROW, ROW | {"note": "second", "lat": "10"}, ROW | {"note": "third", "floor": "-1"}]
    assert [{column: row[column] for column in ROW} for row in appraise_rows(rows)] == rows


@pytest.mark.parametrize(
    "changes",
    [{"lat": "10"}, {"lng": "15.015"}, {"lat": "", "lng": ""}],
    ids=["no zone", "no quotation", "no position"],
)
def test_prices_are_empty_without_a_zone_price(appraise_rows, changes):
    [row] = appraise_rows([ROW | changes], "--semester", "2025-1")
    assert get_prices(row) == ["", "", "", ""]


def test_only_area_and_position_are_required(appraise_rows):
    required = {column: ROW[column] for column in ("area_m2", "lat", "lng")}
    [row] = appraise_rows([dict.fromkeys(ROW, "") | required])
    assert int(row["value_eur"]) == pytest.approx(80 * 4100, rel=0.1)


def test_reads_an_italian_spreadsheet(appraise_rows):
    changes = {"lat": "40,005", "area_m2": "80,0", "has_balcony": "VERO", "condition": " Good"}
    [row] = appraise_rows([ROW | changes], delimiter=";")
    assert get_prices(row) == get_prices(appraise_rows([ROW])[0])


def test_replaces_the_prices_of_an_earlier_run(appraise_rows, output_path):
    appraise_rows(appraise_rows([ROW]))
    assert output_path.read_text().count("value_eur") == 1


@pytest.mark.parametrize("formula", ["=1+1", "+A1", "-1+2", "@SUM(A1)"])
def test_writes_a_formula_as_text(appraise_rows, formula):
    assert appraise_rows([ROW | {"note": formula}])[0]["note"] == f"'{formula}"


@pytest.mark.parametrize(
    ("column", "text"),
    [("area_m2", ""), ("area_m2", "0"), ("floor", "1.5"), ("condition", "nice"), ("lng", "")],
)
def test_a_bad_row_is_named_and_nothing_is_written(run_command, output_path, column, text):
    result = run_command([ROW, ROW | {column: text}])
    assert result.exit_code == 1
    assert f"line 3: {column}" in result.output
    assert not output_path.exists()


def test_a_missing_column_is_named(run_command):
    result = run_command([{column: text for column, text in ROW.items() if column != "floor"}])
    assert "with the columns floor" in result.output


def test_an_unknown_semester_lists_the_available_ones(run_command):
    result = run_command([ROW], "--semester", "1999-1")
    assert result.exit_code == 2
    assert "2025-1" in result.output


def test_the_production_command_needs_only_the_database_url(
    app, import_city, tmp_path, output_path
):
    import_city(write_city(tmp_path / "city"))
    input_path = tmp_path / "input.csv"
    input_path.write_text("\n".join(map(",".join, [ROW, ROW.values()])))
    command = [sys.executable, "-m", "flask", "--app", "soglia.wsgi", "appraise-csv"]
    environment = {"DATABASE_URL": app.extensions["settings"].database_url}

    output = subprocess.check_output([*command, input_path, output_path], env=environment)

    assert output == b"Appraised 1 of 1 homes\n"
