import pytest

pytestmark = pytest.mark.usefixtures("streets")

QUERIES_BY_ADDRESS = {
    "Via Venti Settembre 97": [
        "via 20 settembre 97",
        "v. XX Settembre n. 97",
        "via venti settembre 97",
        "20 settembre 97",
        "Via XX Settembre, 97, 00184 Roma",
    ],
    "Via Venti Settembre": ["via 20 settembre", "via xx sett", "via 20 settembre 00184 Roma"],
    "Via Ventiquattro Maggio 7": ["via 24 maggio 7", "via XXIV maggio 7"],
    "Via Gregorio VII 4": ["via gregorio 7 4", "via gregorio 7º, 4", "via gregorio settimo 4"],
    "Via Gregorio VII": ["via gregorio 7", "via gregorio VII"],
    "Piazzale 12 Ottobre 1492 4": ["p.le XII ottobre 1492 4", "piazzale dodici ottobre 4"],
    "Corso Vittorio Emanuele II 4": ["c.so Vitt. Emanuele II 4", "corso vittorio 4"],
    "Piazza Vittorio Emanuele II 4": ["p.zza vittorio 4", "P.za Vittorio Emanuele 2°, 4"],
    "Viale di Trastevere 7": ["v.le trastevere 7", "via trastevere 7", "trastevere7"],
    "Largo di Torre Argentina 7": ["l.go argentina 7"],
    "Borgo Pio 7": ["b.go pio 7", "via borgo pio 7"],
    "Via di San Giovanni in Laterano 4": ["via s. giovanni laterano 4", "via id san giovanni 4"],
    "Via di Sant'Agata dei Goti 4": ["via s.agata de’ goti 4", "via santa agata dei goti 4"],
    "Via dell'Orso 4": ["via dell’orso 4", "via dell orso 4", "via dellorso 4", "via orso 4"],
    "Piazza della Libertà 4": ["piazza della liberta 4", "PIAZZA LIBERTÀ 4", "p. liberta' 4"],
    "Via di Monteverde 4": ["via monte verde 4"],
    "Via Vittorio Veneto": ["via veneto"],
    "Via Giuseppe Garibaldi 4": ["garibaldi 4", "via g. garibaldi 4", "via garibaldi giuseppe 4"],
    "Via Luigi Rossi 4": ["via l. rossi 4"],
    "Via Turi 4": ["via utri 4", "via teri 4", "via tri 4", "via turri 4", "vai turi 4"],
    "Via Torino 4A": ["via torino 4/A", "via torino 4 a", "via torino 4a", "4/a via torino"],
    "Via Torino 7 bis": ["via torino 7bis", "via torino 7/BIS"],
    "Piazza dei Re di Roma 4": ["piazza re di roma 4 roma"],
    "Via del Pigneto": ["via del pig", "pigneto", "via del pigneto roma", "via del pigneto snc"],
    "Via del Pigneto 83": [
        "83 Via del Pigneto, Rome",
        "Roma, via del Pigneto n° 83",
        "Via del Pigneto, 83, 00176 Roma RM, Italia",
        "via del pigneto 83, Ro",
        "via del pigneto 83, Pigneto",
        "via del pigneto 83 scala B int. 4, terzo piano",
    ],
}


@pytest.mark.parametrize(
    ("query", "expected"),
    [(query, address) for address, queries in QUERIES_BY_ADDRESS.items() for query in queries],
)
def test_query_finds_its_address_first(search_addresses, query, expected):
    assert search_addresses(query)["items"][0]["address"] == expected


def test_result_has_its_position_and_zone(search_addresses):
    assert search_addresses("via del pigneto 83")["items"][0] == {
        "address": "Via del Pigneto 83",
        "lat": 41.889,
        "lng": 12.526,
        "precision": "exact",
        "city": "Rome",
        "localCityName": "Roma",
        "zoneId": "H501-C30",
        "zoneName": "Pigneto",
        "medianEurM2": 3700,
    }


def test_missing_number_is_kept(search_addresses):
    item = search_addresses("via del pigneto 84")["items"][0]
    assert (item["address"], item["precision"]) == ("Via del Pigneto 84", "nearest_number")


@pytest.mark.parametrize(
    ("house_number", "expected_lng"),
    [
        pytest.param("84", 12.5259, id="same side of the street"),
        pytest.param("83C", 12.526, id="same number without the suffix"),
        pytest.param("104", 12.5267, id="not a misplaced entrance"),
    ],
)
def test_missing_number_is_placed_at_the_nearest(search_addresses, house_number, expected_lng):
    assert search_addresses(f"via del pigneto {house_number}")["items"][0]["lng"] == expected_lng


def test_street_that_has_the_number_ranks_first(search_addresses):
    assert search_addresses("pigneto 97")["items"][0]["address"] == "Piazza del Pigneto 97"


def test_street_without_numbered_entrances_is_found(search_addresses):
    item = search_addresses("via del mare 5")["items"][0]
    assert (item["address"], item["precision"]) == ("Via del Mare 5", "street")


def test_address_outside_every_zone_has_no_price(search_addresses):
    item = search_addresses("via del mare")["items"][0]
    assert (item["zoneId"], item["medianEurM2"]) == (None, None)


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("via roma 10, Torino", "Torino"),
        ("via garibaldi 4 10122 torino", "Torino"),
        ("Torino, via Garibaldi 4", "Torino"),
        ("via garibaldi, reggio di calabria", "Reggio di Calabria"),
        ("via garibaldi 4, terzo piano Torino", "Torino"),
        ("via 20 settembre 4, 00044 Frascati (RM)", "Frascati RM"),
    ],
)
def test_another_city_gives_no_address(search_addresses, query, expected):
    body = search_addresses(query)
    assert (body["items"], body["unknownLocality"]) == ([], expected)


def test_unknown_street_is_not_blamed_on_the_city(search_addresses):
    assert search_addresses("via inesistente 4, Roma") == {
        "items": [],
        "isQueryIncomplete": False,
        "unknownLocality": None,
    }


@pytest.mark.parametrize("query", ["", "via", "Via del", "%_\\", ", ,", "🏠"])
def test_query_without_a_street_name_is_incomplete(search_addresses, query):
    body = search_addresses(query)
    assert (body["items"], body["isQueryIncomplete"]) == ([], True)


def test_oversized_query_is_refused(search_addresses):
    assert search_addresses("a" * 201)["fields"] == {"query": "string_too_long"}


def test_search_needs_sign_in(anonymous_client):
    assert anonymous_client.get("/addresses?query=pigneto").status_code == 401


def test_query_count_does_not_grow_with_the_results(search_addresses, record_queries):
    search_addresses("borgo pio")
    with record_queries() as single_result_statements:
        assert len(search_addresses("garibaldi 4")["items"]) == 1
    with record_queries() as statements:
        assert len(search_addresses("vittorio 4")["items"]) == 3
    assert len(statements) == len(single_result_statements)
