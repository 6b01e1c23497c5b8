from dataclasses import replace

import pytest

from soglia.billing.configuration import BillingSettings, create_store_billing


@pytest.fixture
def configure_billing(app, services, monkeypatch):
    """Return a function that installs the production `Billing` for some environment variables."""

    def install_billing(**variables):
        for name, value in variables.items():
            monkeypatch.setenv(name, value)
        billing = create_store_billing(BillingSettings())
        app.extensions["services"] = replace(services, billing=billing)

    return install_billing
