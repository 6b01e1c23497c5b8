"""Drives the sign-in routes, reading codes from the fake mailer."""

EMAIL = "giulia@example.com"


class SignInClient:
    def __init__(self, app):
        self.app = app

    def request_code(self, email=EMAIL, remote_address="192.0.2.1", **fields):
        return self.app.test_client().post(
            "/auth/code",
            json={"email": email, **fields},
            environ_base={"REMOTE_ADDR": remote_address},
        )

    def get_last_code(self):
        return self.app.extensions["services"].mailer.outbox[-1].subject[:6]

    def verify_code(self, code, email=EMAIL, **fields):
        return self.app.test_client().post(
            "/auth/verify", json={"email": email, "code": code, **fields}
        )

    def verify_last_code(self, **fields):
        return self.verify_code(self.get_last_code(), **fields)

    def verify_wrong_code(self):
        return self.verify_code(f"{(int(self.get_last_code()) + 1) % 1_000_000:06d}")

    def create_session(self, email=EMAIL, **fields):
        self.request_code(email)
        return self.verify_last_code(email=email, **fields).json
