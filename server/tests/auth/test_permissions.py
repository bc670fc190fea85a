"""Every route against every kind of caller."""

import json
import re

import pytest

from tests.support.actions import (
    offer_transfer,
    report_missing,
    resolve_ticket,
)
from tests.support.api_client import create_id
from tests.support.factories import (
    build_jpeg,
    build_report,
    create_invite,
    create_member,
    create_photo,
    create_ticket,
    create_tool,
)

PLACEHOLDER = re.compile(r"\$(\w+)")

CALLERS = ("anonymous", "deactivated", "other_org_admin", "employee", "admin")

# Expected status for each of CALLERS. OK stands for any 2xx.
OK = 200
PUBLIC = (OK, OK, OK, OK, OK)
MEMBERS = (401, 403, OK, OK, OK)
ADMINS = (401, 403, OK, 403, OK)
OWN_MEMBERS = (401, 403, 404, OK, OK)
OWN_ADMINS = (401, 403, 404, 403, OK)
HOLDER = (401, 403, 404, OK, 409)

# Route -> (expected statuses, JSON body or file content). `$name` comes from `id_factories`,
# in which `employee` holds the tool, offers it to `admin`, and has reported the ticket.
MATRIX = {
    "GET /health": (PUBLIC, None),
    "POST /auth/request-code": (PUBLIC, {"email": "jo@example.com"}),
    "POST /auth/verify": ((400,) * 5, {"email": "jo@example.com", "code": "000000"}),
    "POST /auth/logout": (MEMBERS, None),
    "GET /me": (MEMBERS, None),
    "PATCH /me": (MEMBERS, {"display_name": "Jo"}),
    "POST /orgs": ((401, 403, 409, 409, 409), {"name": "Shop"}),
    "PATCH /orgs/current": (ADMINS, {"name": "Shop"}),
    "GET /tools": (MEMBERS, None),
    "POST /tools": (ADMINS, {"name": "Saw", "asset_tag": "S-01"}),
    "GET /tools/$tool": (OWN_MEMBERS, None),
    "PATCH /tools/$tool": (OWN_ADMINS, {"name": "Saw"}),
    "GET /tools/$tool/events": (OWN_MEMBERS, None),
    "POST /tools/$missing_tool/check-out": (OWN_MEMBERS, {"condition": "good"}),
    "POST /tools/$tool/check-in": (HOLDER, {"condition": "good", "photo_keys": ["$photo"]}),
    "POST /tools/$tool/due-time": (OWN_ADMINS, {"due_at": None}),
    "POST /tools/$tool/report-missing": (OWN_MEMBERS, {"note": "Gone"}),
    "POST /tools/$missing_tool/mark-found": (OWN_MEMBERS, {}),
    "POST /tools/$missing_tool/write-off": (OWN_ADMINS, {}),
    "POST /tools/$repaired_tool/retire": (OWN_ADMINS, {}),
    "POST /tools/$repaired_tool/confirm-good": (OWN_ADMINS, {}),
    "POST /tools/$tool/transfer/offer": (HOLDER, {"recipient_id": "$user"}),
    "POST /tools/$tool/transfer/cancel": ((401, 403, 404, OK, 403), {"offer_id": "$offer"}),
    "POST /tools/$tool/transfer/decline": (OWN_ADMINS, {"offer_id": "$offer"}),
    "POST /tools/$tool/transfer/accept": (OWN_ADMINS, {"offer_id": "$offer", "condition": "good"}),
    "GET /events": (MEMBERS, None),
    "GET /tickets": (MEMBERS, None),
    "GET /tickets/counts": (MEMBERS, None),
    "POST /tickets": (OWN_MEMBERS, build_report(tool_id="$tool")),
    "GET /tickets/$ticket": (OWN_MEMBERS, None),
    "PATCH /tickets/$ticket": (OWN_ADMINS, {"status": "in_progress"}),
    "POST /tickets/$ticket/comments": (OWN_MEMBERS, {"body": "Hello"}),
    "GET /colleagues": (MEMBERS, None),
    "GET /users": (ADMINS, None),
    "GET /users/$user": (OWN_ADMINS, None),
    "PATCH /users/$user": (OWN_ADMINS, {"role": "admin"}),
    "POST /users/$user/check-in-and-deactivate": (OWN_ADMINS, {"note": "Has left"}),
    "GET /invites": (ADMINS, None),
    "POST /invites": (ADMINS, {"email": "jo@example.com", "role": "admin"}),
    "POST /invites/batch": (ADMINS, {"emails": ["jo@example.com"], "role": "admin"}),
    "POST /invites/$invite/resend": (OWN_ADMINS, {}),
    "POST /invites/$invite/revoke": (OWN_ADMINS, {}),
    "POST /media": (MEMBERS, build_jpeg()),
    "GET /media/$photo": (OWN_MEMBERS, None),
    "POST /imports/tools": (ADMINS, b"Name\nSaw"),
    "GET /exports/counts": (ADMINS, None),
    "GET /exports/tools": (ADMINS, None),
    "GET /exports/events": (ADMINS, None),
    "GET /exports/tickets": (ADMINS, None),
    "POST /labels/bind": (OWN_ADMINS, {"tool_ids": ["$tool"]}),
    "POST /labels/pdf": (OWN_ADMINS, {"tool_ids": ["$labelled_tool"], "sheet": "avery_5160"}),
}


@pytest.fixture
def deactivated(app, organisation):
    return create_member(app, organisation, "Former Admin", "admin", active=False)


@pytest.fixture
def id_factories(admin, employee, colleague, held_tool):
    offered_tool = offer_transfer(employee, held_tool, admin).json

    def create_repaired_tool():
        ticket = create_ticket(admin, create_tool(admin), severity="high")
        return resolve_ticket(admin, ticket).json["tool_id"]

    return {
        "tool": lambda: offered_tool["id"],
        "offer": lambda: offered_tool["offer_id"],
        "missing_tool": lambda: report_missing(admin, create_tool(admin)).json["id"],
        "labelled_tool": lambda: create_tool(admin, qr_value="Q1")["id"],
        "repaired_tool": create_repaired_tool,
        "ticket": lambda: create_ticket(employee, held_tool)["id"],
        "photo": lambda: create_photo(employee),
        "user": lambda: colleague.id,
        "invite": lambda: create_invite(admin)["id"],
    }


def substitute_ids(text, id_factories):
    return PLACEHOLDER.sub(lambda match: id_factories[match[1]](), text)


def send_request(client, route, id_factories):
    method, path = substitute_ids(route, id_factories).split()
    body = MATRIX[route][1]
    if body is None:
        return client.send(method, path)
    if isinstance(body, bytes):
        return client.upload(path, body)
    body_json = substitute_ids(json.dumps({"client_id": create_id(), **body}), id_factories)
    return client.send(method, path, data=body_json, content_type="application/json")


@pytest.mark.parametrize("caller", CALLERS)
@pytest.mark.parametrize("route", MATRIX)
def test_caller_gets_the_listed_status(request, id_factories, route, caller):
    response = send_request(request.getfixturevalue(caller), route, id_factories)

    status = OK if response.status_code < 300 else response.status_code
    assert status == MATRIX[route][0][CALLERS.index(caller)]


def test_matrix_lists_every_route(app):
    adapter = app.url_map.bind("localhost")
    requests = [PLACEHOLDER.sub(create_id(), route).partition("?")[0].split() for route in MATRIX]

    endpoints = {adapter.match(path, method)[0] for method, path in requests}

    assert endpoints == set(app.view_functions)
