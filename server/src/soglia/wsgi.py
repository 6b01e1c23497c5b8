"""Production entry point: `gunicorn soglia.wsgi:app` and `flask --app soglia.wsgi`."""

import os
import sys

from soglia.core.garbage_collection import configure_garbage_collection
from soglia.production import create_command_app, create_production_app

# The `flask` executable sets this variable before it imports the app.
is_command = "FLASK_RUN_FROM_CLI" in os.environ
app = create_command_app(sys.argv) if is_command else create_production_app()
configure_garbage_collection()
