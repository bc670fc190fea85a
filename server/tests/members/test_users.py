import pytest

from tests.support.actions import check_out, get_tool, sign_in, update_user
from tests.support.api_client import get_error
from tests.support.clock import format_time
from tests.support.factories import create_member, create_ticket, create_tool


def check_in_and_deactivate(admin, member, **body):
    return admin.post(f"/users/{member.id}/check-in-and-deactivate", note="Has left", **body)


def test_users_are_paged_by_name_ignoring_case(app, organisation, admin):
    create_member(app, organisation, "Zoe Hart")
    create_member(app, organisation, "abe Ford")

    names = [user["display_name"] for user in admin.list_all("/users", limit=1)]

    assert names == ["abe Ford", "Maya Chen", "Zoe Hart"]


def test_colleagues_are_the_names_of_active_members(admin, employee, colleague):
    update_user(admin, colleague, active=False)

    assert employee.list_all("/colleagues") == [
        {"id": employee.id, "display_name": "Luis Ortega"},
        {"id": admin.id, "display_name": "Maya Chen"},
    ]


def test_role_change_applies_to_the_next_request(admin, employee):
    update_user(admin, employee, role="admin")

    assert employee.get("/users").status_code == 200


@pytest.mark.parametrize("change", [{"role": "employee"}, {"active": False}])
def test_last_admin_cannot_be_demoted_or_deactivated(admin, change):
    assert get_error(update_user(admin, admin, **change)) == (409, "last_admin")


@pytest.mark.usefixtures("second_admin")
def test_admin_can_demote_themself_when_another_remains(admin):
    assert update_user(admin, admin, role="employee").json["role"] == "employee"


def test_deactivated_admin_does_not_count_as_remaining(admin, second_admin):
    update_user(admin, second_admin, active=False)

    assert get_error(update_user(admin, admin, role="employee")) == (409, "last_admin")


def test_deactivating_a_holder_is_refused_with_the_tools(admin, employee, held_tool):
    response = update_user(admin, employee, active=False)

    assert get_error(response) == (409, "user_holds_tools")
    assert response.json["message"] == "User holds 1 tool"
    assert response.json["tools"] == [
        {"id": held_tool["id"], "name": "Impact Drill", "asset_tag": "D-01"}
    ]


def test_held_tool_that_needs_repair_blocks_deactivation(admin, employee, held_tool):
    create_ticket(employee, held_tool, severity="high")
    check_out(employee, create_tool(admin))

    assert update_user(admin, employee, active=False).json["message"] == "User holds 2 tools"


def test_reactivation_does_not_restore_old_tokens(admin, employee):
    update_user(admin, employee, active=False)

    update_user(admin, employee, active=True)

    assert employee.get("/me").status_code == 401


def test_reactivated_user_can_sign_in(anonymous, admin, employee, mailbox):
    update_user(admin, employee, active=False)

    update_user(admin, employee, active=True)

    assert sign_in(anonymous, mailbox, employee.user.email).status_code == 200


def test_check_in_and_deactivate_ends_the_loans(admin, employee, held_tool):
    response = check_in_and_deactivate(admin, employee)

    assert response.json["active"] is False
    assert get_tool(admin, held_tool)["holder_id"] is None


def test_check_in_and_deactivate_marks_unreturned_tools_missing(admin, employee, held_tool):
    returned_tool = check_out(employee, create_tool(admin)).json

    check_in_and_deactivate(admin, employee, returned_tool_ids=[returned_tool["id"]])

    assert get_tool(admin, held_tool)["missing_since"] == format_time()
    assert get_tool(admin, returned_tool)["missing_since"] is None


def test_refused_deactivation_checks_nothing_in(admin, tool):
    check_out(admin, tool)

    assert get_error(check_in_and_deactivate(admin, admin)) == (409, "last_admin")
    assert get_tool(admin, tool)["holder_id"] == admin.id
