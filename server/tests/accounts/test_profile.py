import pytest

from tests.support.sign_in import EMAIL


@pytest.fixture
def phone_client(create_client):
    return create_client(email=None, phone="+393331234567")


@pytest.fixture
def code(sign_in):
    sign_in.request_code()
    return sign_in.get_last_code()


@pytest.fixture
def wrong_code(code):
    return "000001" if code == "000000" else "000000"


def add_email(client, code, email=EMAIL):
    return client.post("/me/identifiers", json={"email": email, "code": code})


def test_update_keeps_omitted_fields(client):
    client.patch("/me", json={"language": "en", "biometricLock": True})

    client.patch("/me", json={"displayName": "Giulia"})

    user = client.get("/me").json
    assert (user["displayName"], user["language"], user["biometricLock"]) == ("Giulia", "en", True)


def test_unread_message_emails_are_on_until_turned_off(client):
    default_value = client.get("/me").json["unreadMessageEmails"]

    response = client.patch("/me", json={"unreadMessageEmails": False})

    assert (default_value, response.json["unreadMessageEmails"]) == (True, False)


@pytest.mark.parametrize(
    ("display_name", "expected"),
    [("  Niccolò \n D'Amico ", "Niccolò D'Amico"), ("  ", None), (None, None)],
)
def test_display_name_is_normalized(create_client, display_name, expected):
    response = create_client(display_name="Giulia").patch("/me", json={"displayName": display_name})

    assert response.json["displayName"] == expected


@pytest.mark.parametrize(
    "fields",
    [
        {"role": "moderator"},
        {"coinBalance": 99},
        {"passportStatus": "verified"},
        {"suspendedAt": None},
        {"email": EMAIL},
        {"displayName": "x" * 51},
        {"displayName": "a\x00b"},
        {"language": "fr"},
        {"language": None},
        {"biometricLock": None},
    ],
)
def test_update_rejects_an_invalid_field(client, fields):
    response = client.patch("/me", json=fields)

    assert (response.status_code, list(response.json["fields"])) == (422, list(fields))


def test_added_email_signs_in_to_the_same_account(phone_client, sign_in, code):
    add_email(phone_client, code)

    assert sign_in.create_session()["user"]["id"] == str(phone_client.user_id)


def test_adding_consumes_the_code(phone_client, sign_in, code):
    add_email(phone_client, code)

    assert sign_in.verify_code(code).json["code"] == "code_expired"


def test_adding_can_be_repeated_after_a_lost_response(phone_client, code):
    add_email(phone_client, code)

    assert add_email(phone_client, code).json["email"] == EMAIL


def test_code_of_another_identifier_adds_nothing(phone_client, code):
    add_email(phone_client, code, email="marco@example.com")

    assert phone_client.get("/me").json["email"] is None


def test_wrong_codes_count_towards_the_attempt_limit(phone_client, code, wrong_code):
    for _ in range(5):
        add_email(phone_client, wrong_code)

    assert add_email(phone_client, code).json["code"] == "too_many_attempts"


def test_wrong_code_does_not_reveal_another_account(create_client, phone_client, wrong_code):
    create_client(email=EMAIL)

    assert add_email(phone_client, wrong_code).json["code"] == "wrong_code"


def test_identifier_of_another_account_is_refused(create_client, phone_client, code):
    create_client(email=EMAIL)

    assert add_email(phone_client, code).json["code"] == "identifier_taken"


def test_existing_identifier_is_not_replaced(client, code):
    assert add_email(client, code).json["code"] == "identifier_already_set"
