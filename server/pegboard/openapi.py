"""Prints the OpenAPI document: `python -m pegboard.openapi > openapi.json`."""

import json
import sys

from flask import Flask

from pegboard.routes import register_blueprints
from pegboard.web.spec import api_spec


def generate_openapi_json() -> str:
    """Describe the routes; needs no settings or database."""
    app = Flask(__name__, static_folder=None)
    register_blueprints(app)
    with app.app_context():
        return json.dumps(api_spec.spec, indent=2) + "\n"


if __name__ == "__main__":
    sys.stdout.write(generate_openapi_json())
