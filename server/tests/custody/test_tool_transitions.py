"""The server's side of the transition table that the app's prediction is also tested against."""

import json
from pathlib import Path
from uuid import uuid4

import pytest
from sqlalchemy import update

from pegboard.models import Tool
from tests.support.actions import check_in, check_out, get_tool, post_tool_action, report_missing
from tests.support.clock import START_TIME
from tests.support.factories import build_report, create_photo

TABLE_PATH = Path(__file__).parents[3] / "contract" / "tool-transitions.json"
TRANSITIONS = json.loads(TABLE_PATH.read_text())


@pytest.mark.parametrize("transition", TRANSITIONS, ids=lambda transition: transition["name"])
def test_action_gives_listed_result(transition, engine, admin, employee, colleague, tool):
    actor = admin if transition["action"]["role"] == "admin" else employee
    user_ids = {"actor": actor.id, "other": colleague.id, None: None}
    with engine.begin() as connection:
        connection.execute(update(Tool).values(build_columns(transition["before"], user_ids)))

    response = send_action(actor, tool, transition["action"], user_ids)

    expected = transition["after"]
    assert response.json.get("code") == transition["error"]
    assert get_state(get_tool(actor, tool)) == {**expected, "holder": user_ids[expected["holder"]]}


def build_columns(state, user_ids):
    columns = {"status": state["status"], "last_condition": state["last_condition"]}
    if state["holder"]:
        holder_id = user_ids[state["holder"]]
        columns.update(holder_id=holder_id, checkout_id=uuid4(), checked_out_at=START_TIME)
    if state["is_missing"]:
        columns.update(missing_since=START_TIME)
    if state["has_offer"]:
        columns.update(offer_id=uuid4(), offer_recipient_id=user_ids["other"])
    return columns


def get_state(tool):
    return {
        "status": tool["status"],
        "holder": tool["holder_id"],
        "last_condition": tool["last_condition"],
        "is_missing": tool["missing_since"] is not None,
        "has_offer": tool["offer_id"] is not None,
    }


def send_action(actor, tool, action, user_ids):
    report = build_report(severity=action["severity"]) if action["severity"] else None
    match action["kind"]:
        case "check_out":
            holder_id = user_ids["other"] if action["for_other"] else None
            return check_out(actor, tool, condition=action["condition"], holder_id=holder_id)
        case "check_in":
            return check_in(
                actor,
                tool,
                condition=action["condition"],
                photo_keys=[create_photo(actor)] if action["has_photo"] else [],
                note="Left at the depot",
                ticket=report,
                force=action["force"],
                is_back=action["is_back"],
            )
        case "report_problem":
            return actor.post("/tickets", tool_id=tool["id"], **report)
        case "report_missing":
            return report_missing(actor, tool)
        case "mark_found":
            return post_tool_action(actor, tool, "mark-found")
    raise ValueError(f"Unknown action kind {action['kind']}")
