"""Passport submissions through HTTP."""

from tests.support.images import create_image_file


def submit_passport(client, **overrides):
    """Post an identity card and a selfie. An override of `None` omits that form field."""
    form = {
        "documentType": "identity_card",
        **{name: (create_image_file(), f"{name}.jpg") for name in ("front", "back", "selfie")},
        **overrides,
    }
    return client.post("/passport", data={name: value for name, value in form.items() if value})
