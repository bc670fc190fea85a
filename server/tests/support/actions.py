"""API calls with valid default bodies. A write returns its response, whatever the status."""

from tests.support.api_client import expect_success
from tests.support.factories import create_photo


def post_tool_action(client, tool, action, **body):
    return client.post(f"/tools/{tool['id']}/{action}", **body)


def check_out(client, tool, **body):
    return post_tool_action(client, tool, "check-out", **{"condition": "good", **body})


def check_in(client, tool, **body):
    if "photo_keys" not in body:
        body["photo_keys"] = [create_photo(client)]
    return post_tool_action(client, tool, "check-in", **{"condition": "good", **body})


def force_check_in(admin, tool, **body):
    return post_tool_action(admin, tool, "check-in", **{"force": True, "note": "On leave", **body})


def report_missing(client, tool, **body):
    return post_tool_action(client, tool, "report-missing", **{"note": "Not in the van", **body})


def offer_transfer(holder, tool, recipient):
    return post_tool_action(holder, tool, "transfer/offer", recipient_id=recipient.id)


def accept_transfer(client, offered_tool, **body):
    body = {"offer_id": offered_tool["offer_id"], "condition": "good", **body}
    return post_tool_action(client, offered_tool, "transfer/accept", **body)


def update_ticket(admin, ticket, **body):
    return admin.patch(f"/tickets/{ticket['id']}", **body)


def resolve_ticket(admin, ticket, **body):
    expect_success(update_ticket(admin, ticket, status="in_progress"))
    return update_ticket(admin, ticket, status="resolved", **body)


def update_user(admin, member, **body):
    return admin.patch(f"/users/{member.id}", **body)


def request_code(client, mailbox, email):
    """Return the code that arrives by mail."""
    expect_success(client.post("/auth/request-code", email=email))
    return mailbox.get_code(email)


def sign_in(client, mailbox, email):
    return client.post("/auth/verify", email=email, code=request_code(client, mailbox, email))


def get_tool(client, tool):
    return expect_success(client.get(f"/tools/{tool['id']}"))


def list_tool_events(client, tool):
    return client.list_all(f"/tools/{tool['id']}/events")


def list_event_types(client, tool):
    """Return the types of the tool's events, oldest first."""
    return [event["type"] for event in reversed(list_tool_events(client, tool))]


def get_latest_event(client, tool):
    return list_tool_events(client, tool)[0]
