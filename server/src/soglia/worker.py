"""Production entry point: `celery -A soglia.worker worker` and `celery -A soglia.worker beat`."""

from soglia.core.jobs import celery
from soglia.production import create_production_app

__all__ = ["celery"]

create_production_app()
