import pytest

from tests.support.bill_pages import read_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Fornitura di ENERGIA ELETTRICA", "electricity"),
        ("Gas naturale\nUso: riscaldamento e acqua calda\nPDR 00000000000000", "gas"),
        ("Acquedotto\nFognatura\nDepurazione", "water"),
        ("Quote condominiali\nLuce scale\nAscensore\nAcqua", "building"),
        ("Offerta fibra\nRata modem", "internet"),
        ("Avviso di pagamento Ta.Ri.", "waste"),
        ("Teleriscaldamento\nConsumo 900 kWh", "heating"),
    ],
)
def test_classifies_by_vocabulary(text, expected):
    assert read_text(text).category.value == expected


def test_a_legal_notice_does_not_change_the_category():
    text = "Bolletta gas\nChiedi il bonus sociale anche per la tua fornitura di energia elettrica"

    assert read_text(text).category.value == "gas"


@pytest.mark.parametrize("text", ["Tariffa del proprietario", "Luce e gas", ""])
def test_absent_or_balanced_evidence_gives_no_category(text):
    assert read_text(text).category is None
