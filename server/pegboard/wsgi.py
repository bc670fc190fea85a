"""Production entry of the HTTP server and the operator commands."""

from pegboard.app import create_app
from pegboard.settings import Settings, load_settings
from pegboard.web.request_ids import configure_logging

configure_logging()
app = create_app(load_settings(Settings))
