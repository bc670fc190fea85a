"""Production entry of the HTTP server and the operator commands."""

from pegboard.app import create_app
from pegboard.settings import Settings, load_settings

app = create_app(load_settings(Settings))
