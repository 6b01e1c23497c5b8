import pytest


def set_role(app, email, role):
    return app.test_cli_runner().invoke(args=["set-role", email, role])


def test_new_role_applies_to_an_existing_session(app, create_client):
    client = create_client(email="giulia@example.com")

    set_role(app, "Giulia@Example.com", "moderator")

    assert client.get("/me").json["role"] == "moderator"


@pytest.mark.parametrize(
    ("email", "role", "expected_message"),
    [
        ("marco@example.com", "moderator", "No account has the email marco@example.com"),
        ("marco@example.com", "admin", "'admin' is not one of"),
        ("marco", "moderator", "Invalid value for 'EMAIL'"),
    ],
)
def test_invalid_argument_names_its_cause(app, email, role, expected_message):
    result = set_role(app, email, role)

    assert result.exit_code != 0
    assert expected_message in result.output
