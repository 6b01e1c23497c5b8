"""A small street table, with invented numbering, in the zones of the sample Rome."""

import pytest

from dev.sample_rome.reading import read_sample_rome
from soglia.addresses.loading import AddressRow, replace_city_addresses
from soglia.city_import.storing import store_city
from soglia.core.database import commit_transaction

STREET_NAMES = [
    "BORGO PIO",
    "CORSO VITTORIO EMANUELE SECONDO",
    "LARGO DI TORRE ARGENTINA",
    "PIAZZA DEI RE DI ROMA",
    "PIAZZA DEL PIGNETO",
    "PIAZZA DELLA LIBERTA'",
    "PIAZZA VITTORIO EMANUELE SECONDO",
    "PIAZZALE 12 OTTOBRE 1492",
    "VIA AMILCARE ROSSI",
    "VIA DELL'ORSO",
    "VIA DI MONTEVERDE",
    "VIA DI SAN GIOVANNI IN LATERANO",
    "VIA DI SANT'AGATA DEI GOTI",
    "VIA GIUSEPPE GARIBALDI",
    "VIA GREGORIO SETTIMO",
    "VIA GREGORIO UNDICESIMO",
    "VIA LUIGI ROSSI",
    "VIA ROMA LIBERA",
    "VIA TORINO",
    "VIA TURI",
    "VIA VENTI SETTEMBRE",
    "VIA VENTIQUATTRO MAGGIO",
    "VIA VITTORIO VENETO",
    "VIALE DI TRASTEVERE",
]
ROWS = [
    AddressRow(street, house_number, 41.9 + street_index / 1000, 12.48 + number_index / 10_000)
    for street_index, street in enumerate(STREET_NAMES)
    for number_index, house_number in enumerate(["4", "4A", "7", "7BIS", "97"])
] + [
    AddressRow("VIA DEL PIGNETO", "80", 41.8888, 12.5259),
    AddressRow("VIA DEL PIGNETO", "83", 41.889, 12.526),
    AddressRow("VIA DEL PIGNETO", "101", 41.8889, 12.5266),
    AddressRow("VIA DEL PIGNETO", "102", 41.8905, 12.5223),
    AddressRow("VIA DEL PIGNETO", "103", 41.8889, 12.5267),
    AddressRow("VIA DEL MARE", "SNC", 41.0, 11.0),
    AddressRow("VIA SACRA", "1", 41.8895, 12.486),
]


@pytest.fixture(scope="module")
def streets(migrated_app, sample_rome):
    with migrated_app.app_context():
        replace_city_addresses("H501", ROWS)
        commit_transaction()
    yield
    with migrated_app.app_context():
        store_city(read_sample_rome(), print)
        commit_transaction()


@pytest.fixture
def search_addresses(client):
    return lambda query: client.get("/addresses", query_string={"query": query}).json
