"""Schemathesis sends valid and invalid requests to every operation of openapi.json."""

import os
import re
from pathlib import Path

import pytest
import schemathesis

from dev.server.processes import WAIT_TIMEOUT_SECONDS
from tests.support.actions import check_out
from tests.support.api_client import create_id
from tests.support.factories import create_invite, create_photo, create_ticket, create_tool

CONFIG = {
    "seed": int(os.environ.get("FUZZ_SEED", "1")),
    "request-timeout": WAIT_TIMEOUT_SECONDS,
    "generation": {
        "mode": "all",
        "max-examples": int(os.environ.get("FUZZ_EXAMPLE_COUNT", "20")),
        "database": "none",
        "no-shrink": True,
    },
    # These checks time the generator, and so would fail on a busy machine.
    "suppress-health-check": ["all"],
    "checks": {
        "enabled": False,
        "not_a_server_error": {"enabled": True},
        "status_code_conformance": {"enabled": True},
        "content_type_conformance": {"enabled": True},
        "response_schema_conformance": {"enabled": True},
    },
}
UUID_PATTERN = re.compile(r"[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}")

schema = schemathesis.openapi.from_path(
    Path(__file__).parents[1] / "openapi.json", config=schemathesis.Config.from_dict(CONFIG)
)


@pytest.fixture
def existing_ids(admin):
    """Return values for the path parameters with which a request gets past the 404."""
    tool = check_out(admin, create_tool(admin)).json
    return {
        "tool_id": tool["id"],
        "user_id": tool["holder_id"],
        "ticket_id": create_ticket(admin, tool)["id"],
        "invite_id": create_invite(admin)["id"],
        "key": create_photo(admin),
    }


def send_and_validate(case, client):
    # Generated cases share a client_id, with which all but the first would stop at a 409.
    if isinstance(case.body, dict) and UUID_PATTERN.fullmatch(str(case.body.get("client_id"))):
        case.body = {**case.body, "client_id": create_id()}
    case.call_and_validate(base_url=client.url, headers=client.headers)


@schema.parametrize()
def test_response_is_documented_and_no_server_error(case, admin, existing_ids):
    send_and_validate(case, admin)

    if case.path_parameters:
        case.path_parameters = {name: existing_ids[name] for name in case.path_parameters}
        send_and_validate(case, admin)
