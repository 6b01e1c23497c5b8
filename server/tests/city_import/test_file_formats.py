import gzip

import pytest

from tests.support.city_files import ADDRESSES, PRICE_HEADER, replace_text, write_semester

PRICES_PATH = "omi/2026-1/QI_20261_VALORI.csv"
NAMES_PATH = "omi/2026-1/QI_20261_ZONE.csv"
OUTLINES_PATH = "omi/2026-1/Z999.kml"
ADDRESSES_PATH = "addresses/addresses.csv"

SPREADSHEET_PRICES = """\ufeffsep=,\r
Prezzi,,,,,,,\r
ZONA,COMUNE_AMM,COD_TIP,STATO,COMPR_MIN,COMPR_MAX,LOC_MIN,LOC_MAX\r
B1,Z999,20,Normale,"3,600.00","4,600.00",10.5,12.3\r
,,,,,,,\r
B2,Z999,20,Normale,"2,000","3,000"\r
"""

ANNCSU_EXPORT = """CODICE_COMUNE;ODONIMO;LOCALITA';CIVICO;ESPONENTE;COORD_X_COMUNE;COORD_Y_COMUNE
Z999;VIA DELLA LIBERTA';;1;;15,005;40,005
Z999;VIA DELLA LIBERTA';;4;A;15,00534;40,00512
Z999;VIA DELLA LIBERTA';;6;;;
Z999;VIA DELLA LIBERTA';;;;15,006;40,006
Z999;CORSO VENTI SETTEMBRE;;83;;15,01543;40,00521
Z998;VIA DI UN ALTRO COMUNE;;2;;16,1;41,1
"""


@pytest.fixture
def assert_imports_unchanged(city_directory, import_city, read_stored_city):
    """Import the clean directory, and return a check that its edited form gives the same city."""
    import_city(city_directory)
    expected = read_stored_city()

    def import_and_compare():
        result = import_city(city_directory)
        assert result.exit_code == 0, result.output
        assert read_stored_city() == expected

    return import_and_compare


def test_reads_prices_saved_by_a_spreadsheet(city_directory, assert_imports_unchanged):
    (city_directory / PRICES_PATH).write_bytes(SPREADSHEET_PRICES.encode())

    assert_imports_unchanged()


def test_reads_a_download_under_its_official_names(city_directory, assert_imports_unchanged):
    download = (city_directory / "omi/2026-1").rename(city_directory / "omi/QI1420251")
    for path in download.glob("*.csv"):
        path.rename(download / path.name.replace("QI_", "QI_1420251_1_"))

    assert_imports_unchanged()


def test_ignores_the_same_zone_code_in_another_city(city_directory, assert_imports_unchanged):
    other_city_row = "XX;Z998;B1;20;NORMALE;500;700;2;3;L;"
    replace_text(city_directory / PRICES_PATH, PRICE_HEADER, f"{PRICE_HEADER}\n{other_city_row}")

    assert_imports_unchanged()


def test_reads_gzipped_addresses(city_directory, assert_imports_unchanged):
    (city_directory / ADDRESSES_PATH).unlink()
    (city_directory / f"{ADDRESSES_PATH}.gz").write_bytes(gzip.compress(ADDRESSES.encode()))

    assert_imports_unchanged()


def test_reads_the_anncsu_export(city_directory, assert_imports_unchanged):
    (city_directory / ADDRESSES_PATH).unlink()
    (city_directory / "addresses/INDIR_CAMP_20260901.csv").write_text(ANNCSU_EXPORT)

    assert_imports_unchanged()


@pytest.mark.parametrize(
    ("path", "old", "new", "expected_message"),
    [
        (PRICES_PATH, "3000", "n.d.", ", line 4: Compr_max 'n.d.' is not a number"),
        (PRICES_PATH, "3000", "", ", line 4: Compr_max is empty"),
        (PRICES_PATH, "3000", "300", ", line 4: Compr_min 2000 is greater than Compr_max 300"),
        (PRICES_PATH, "2000", "-2000", ", line 4: Compr_min '-2000' is not between"),
        (PRICES_PATH, "B2", "B1", ", line 4: an earlier row has other prices for Zona B1"),
        (PRICES_PATH, "NORMALE", "NORMAL", ", line 3: Stato 'NORMAL' is not one of"),
        (PRICES_PATH, "XX;Z999;B2", "Z999;B2", ", line 4: Comune_amm 'B2' is not"),
        (PRICES_PATH, "Compr_min", "Prezzo", ", line 2: expected a UTF-8 CSV header with"),
        (NAMES_PATH, ";B2;", ";B7;", ": no row for B2"),
        (OUTLINES_PATH, ">B2<", ">B7<", ": no outline for B2"),
        (OUTLINES_PATH, "</Polygon>", "", ", line 6: invalid XML"),
        (OUTLINES_PATH, "15.02,40,0", "east,40,0", ", line 10: coordinate 'east' is not a number"),
        (ADDRESSES_PATH, "40.00521,15.01543", "15.01543,40.00521", ", line 4: lat '15.01543'"),
        (ADDRESSES_PATH, ",83,", ",many,", ", line 4: house_number 'many' is not a house number"),
        ("city.json", "cadastral_code", "code", ": cadastral_code: Field required"),
        ("city.json", "}", "", ": Invalid JSON"),
    ],
)
def test_an_invalid_file_is_named_with_its_line_and_cause(
    city_directory, import_city, path, old, new, expected_message
):
    replace_text(city_directory / path, old, new)

    result = import_city(city_directory)

    assert result.exit_code == 1
    assert f"{path}{expected_message}" in result.output


def test_an_error_in_the_last_address_changes_nothing(
    city_directory, import_city, read_stored_city
):
    import_city(city_directory)
    expected = read_stored_city()
    write_semester(city_directory, "2026-2", ["B1;20;NORMALE;4000;5000;;"], ["B1"])
    replace_text(city_directory / ADDRESSES_PATH, "15.01543", "east")

    assert import_city(city_directory).exit_code == 1
    assert read_stored_city() == expected


def test_an_address_table_without_rows_is_refused(city_directory, import_city):
    (city_directory / ADDRESSES_PATH).write_text("street,house_number,lat,lng\n")

    assert "addresses.csv: no row is an address" in import_city(city_directory).output


def test_a_semester_without_its_prices_is_refused(city_directory, import_city):
    (city_directory / PRICES_PATH).unlink()

    assert "VALORI table is missing" in import_city(city_directory).output


def test_a_table_in_another_semesters_directory_is_refused(city_directory, import_city):
    (city_directory / "omi/2026-1").rename(city_directory / "omi/2026-2")

    assert "named for 2026-1, not 2026-2" in import_city(city_directory).output
