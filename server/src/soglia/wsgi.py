"""Production entry point: `gunicorn soglia.wsgi:app` and `flask --app soglia.wsgi`."""

import os

from soglia.core.garbage_collection import configure_garbage_collection
from soglia.production import create_production_app

# The `flask` executable sets this variable before it imports the app.
app = create_production_app(is_command="FLASK_RUN_FROM_CLI" in os.environ)
configure_garbage_collection()
