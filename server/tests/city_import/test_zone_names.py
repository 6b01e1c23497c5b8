import pytest

from soglia.city_import.zone_names import parse_zone_label


@pytest.mark.parametrize(
    ("label", "expected_name", "expected_description"),
    [
        ("'PIGNETO (PIAZZA DEL PIGNETO)  '", "Pigneto", "Piazza del Pigneto"),
        ("'SANT`ANGELO (VIA DEL PORTICO D`OTTAVIA)'", "Sant'Angelo", "Via del Portico d'Ottavia"),
        ("'CINECITTA` EST (VIALE A.CIAMARRA)'", "Cinecittà Est", "Viale A. Ciamarra"),
        ("'SPINACETO-TOR DE` CENCI'", "Spinaceto – Tor de' Cenci", None),
        ("'C.STORICO:TRIDENTE(PIGNA,TREVI)'", "Centro Storico: Tridente", "Pigna, Trevi"),
        ("'EUR (VIA PIO XII)'", "EUR", "Via Pio XII"),
        ("'COLLE ( VIA ALTA) - LA VALLE ( VIA BASSA)'", "Colle – La Valle", "Via Alta, Via Bassa"),
        ("'LIBIA, ,XXII MARZO, INDIPENDENZA'", "Libia, XXII Marzo", "Indipendenza"),
        ("DELLA VITTORIA'", "Della Vittoria", None),
    ],
)
def test_a_label_becomes_a_name_and_landmarks(label, expected_name, expected_description):
    assert parse_zone_label(label) == (expected_name, expected_description)
