import pytest

from soglia.chats.payment_warnings import find_payment_warning

IBAN = "IT60X0542811101000000123456"


@pytest.mark.parametrize("separator", ["", " ", "  ", "-", ".", "_", "\n", "\u00a0", "\u200b"])
def test_an_iban_is_found_with_any_separator(separator):
    assert find_payment_warning(f"Ecco:{separator.join(IBAN)}grazie") == "iban"


@pytest.mark.parametrize(
    "text",
    [
        "iban it60 x054 2811 1010 0000 0123 456",
        "IT61 X 05428 11101 00000012345",
        "DE89 3704 0044 0532 0130 00",
        "Pay to GB29 NWBK 6016 1331 9268 19 today",
        "lt121000011101001000",
        "NL91 ABNA 0417 1643 00",
        f"La caparra va su {IBAN}",
    ],
)
def test_foreign_lower_case_and_mistyped_ibans_are_found(text):
    assert find_payment_warning(text) == "iban"


@pytest.mark.parametrize(
    "text",
    [
        "Serve una CAPARRA di 2.000 €",
        "Mi versi l’acconto entro stasera",
        "Chiedo un piccolo anticipo",
        "Deve pagare 500 euro in anticipo",
        "Per bloccarla basta un bonifico",
        "Mi mandi 500€ prima della visita",
        "Versi 1.000 € come deposito",
        "Mi faccia una ricarica Postepay",
        "Please send a deposit today",
        "I need a down-payment first",
        "You have to pay 500 up front",
        "Wire €1,000 to hold the flat",
    ],
)
def test_a_request_for_a_deposit_is_found(text):
    assert find_payment_warning(text) == "deposit"


@pytest.mark.parametrize(
    "text",
    [
        "Arrivo con dieci minuti di anticipo",
        "C’è un deposito per le biciclette",
        "Quanto si paga di condominio? Grazie in anticipo",
        "Le racconto com’è il quartiere",
        "Is it 80 m2 on floor 3? I can come at 10 on 12/05/2027",
        "Offro 285.000 €, mi chiami al +39 333 1234567",
        "How much do you pay for heating? Thanks in advance",
        "RSSMRA85T10A562S",
        "",
    ],
)
def test_ordinary_text_has_no_warning(text):
    assert find_payment_warning(text) is None
