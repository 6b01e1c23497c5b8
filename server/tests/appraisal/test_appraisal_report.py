from io import BytesIO

import pytest
from pypdf import PdfReader

from soglia.valuation.estimate import FactorName
from tests.support.appraisals import appraise_home, get_report
from tests.support.homes import create_home, update_home
from tests.support.pdfs import read_pdf_text


@pytest.fixture
def home(client, sample_rome):
    return create_home(client, floor=0)


@pytest.fixture
def valuation(client, home):
    return appraise_home(client, home)["result"]


def test_report_states_the_prices_with_their_ranges(client, valuation):
    text = read_pdf_text(get_report(client, valuation).data)

    assert "Likely sale value €309,320 80% range: €247,456 to €371,184" in text
    assert "Suggested asking price €334,066 80% range: €278,388 to €402,116" in text


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "Floor: ground Less light and less privacy −5.0% €309,320"),
        ("it", "Piano: terra Meno luce e meno privacy −5,0% 309.320 €"),
    ],
)
def test_report_explains_a_factor_in_the_requested_language(client, valuation, language, expected):
    assert expected in read_pdf_text(get_report(client, valuation, language).data)


def test_report_states_the_error_of_the_model(client, valuation):
    assert "asking price was 10.5%" in read_pdf_text(get_report(client, valuation).data)


@pytest.mark.parametrize("language", ["en", "it"])
def test_every_factor_fits_on_one_page(client, home, services, monkeypatch, language):
    monkeypatch.setattr(services.ai_engine, "appraisal_deltas", dict.fromkeys(FactorName, 1.0))

    response = get_report(client, appraise_home(client, home)["result"], language)

    assert read_pdf_text(response.data).count("+1") == len(FactorName)
    assert len(PdfReader(BytesIO(response.data)).pages) == 1


def test_outdated_report_describes_the_home_as_appraised(client, home, valuation):
    update_home(client, home, floor=5)

    text = read_pdf_text(get_report(client, valuation).data)

    assert "Outdated" in text
    assert "Floor: ground" in text


def test_quick_estimate_has_no_report(client, home):
    assert get_report(client, home["valuation"]).status_code == 404


def test_report_of_another_users_home_is_not_found(create_client, valuation):
    assert get_report(create_client(), valuation).status_code == 404


def test_valuation_of_another_home_is_not_found(create_client, valuation):
    other_client = create_client()
    other_home = create_home(other_client)

    assert get_report(other_client, {**valuation, "homeId": other_home["id"]}).status_code == 404
