from dataclasses import replace

import pytest

from soglia.ai_jobs.handlers import JOB_DEFINITIONS
from tests.support.homes import create_home


@pytest.fixture
def home(client, sample_rome):
    return create_home(client)


@pytest.fixture
def paused_queue(services):
    services.job_queue.is_paused = True
    return services.job_queue


@pytest.fixture
def wrap_handlers(monkeypatch):
    """Return a function that makes every job call `before(context)` and `after(context)`."""

    def wrap_handler(handler, before, after):
        def run_handler(context):
            before(context)
            result = handler(context)
            after(context)
            return result

        return run_handler

    def install_hooks(before=lambda context: None, after=lambda context: None):
        for kind, definition in JOB_DEFINITIONS.items():
            handler = wrap_handler(definition.handler, before, after)
            monkeypatch.setitem(JOB_DEFINITIONS, kind, replace(definition, handler=handler))

    return install_hooks
