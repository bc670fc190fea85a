"""Production entry of `celery -A pegboard.worker worker` and `celery -A pegboard.worker beat`."""

from celery import Celery

from pegboard.app import create_app
from pegboard.settings import Settings, load_settings

app: Celery = create_app(load_settings(Settings)).extensions["celery"]
