import pytest

from soglia.addresses.display_names import clean_display_name, derive_display_name


@pytest.mark.parametrize(
    ("official_name", "expected"),
    [
        ("ARCO DELLA CHIESA NUOVA", "Arco della Chiesa Nuova"),
        ("VIALE DELL'UNIVERSITA'", "Viale dell'Università"),
        ("CAMPO DE' FIORI", "Campo de' Fiori"),
        ("VIA DI SANT'AGATA DEI GOTI", "Via di Sant'Agata dei Goti"),
        ("PIAZZALE STAZIONE DELL` ACQUA ACETOSA", "Piazzale Stazione dell'Acqua Acetosa"),
        ("PIAZZA GIOVANNI PAOLO SECONDO", "Piazza Giovanni Paolo II"),
        ("VIA PRIMO CONTI", "Via Primo Conti"),
        ("VIA ROSSO DI SAN SECONDO", "Via Rosso di San Secondo"),
        ("VIALE XXI APRILE", "Viale XXI Aprile"),
        ("VIA SAINT-VINCENT", "Via Saint-Vincent"),
    ],
)
def test_display_name_is_derived(official_name, expected):
    assert derive_display_name(official_name) == expected


def test_space_is_removed_after_an_elision_only():
    assert clean_display_name("Via dell' Arco de' Tolomei") == "Via dell'Arco de' Tolomei"
