"""Production entry point: `gunicorn soglia.wsgi:app` and `flask --app soglia.wsgi`."""

from soglia.production import create_production_app

app = create_production_app()
