import pytest

pytestmark = pytest.mark.usefixtures("full_rome")


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("via 20 settembre 97", "Via Venti Settembre 97"),
        ("v. XX Settembre n. 97", "Via Venti Settembre 97"),
        ("via venti settembre 97, 00184 Roma", "Via Venti Settembre 97"),
        ("via veneto", "Via Vittorio Veneto"),
        ("p.zza di spagna 4/A", "Piazza di Spagna 4A"),
        ("c.so vittorio 100", "Corso Vittorio Emanuele II 100"),
        ("v.le marconi 100", "Viale Guglielmo Marconi 100"),
        ("l.go argentina 11", "Largo di Torre Argentina 11"),
        ("via del pignetto 84", "Via del Pigneto 84"),
        ("via delle baleniere 50, Ostia Lido", "Via delle Baleniere 50"),
    ],
)
def test_query_finds_its_address_first(search_addresses, query, expected):
    assert search_addresses(query)["items"][0]["address"] == expected


@pytest.mark.parametrize("city", ["Torino", "Bologna", "Trieste", "Ciampino", "Fiumicino (RM)"])
def test_another_city_gives_no_address(search_addresses, city):
    assert search_addresses(f"via garibaldi 10, {city}")["items"] == []
