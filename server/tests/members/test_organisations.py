from functools import partial

import pytest

from tests.support.actions import sign_in
from tests.support.api_client import ApiClient, create_id, get_error
from tests.support.parallel import run_in_parallel


@pytest.fixture
def sign_in_client(app, anonymous, mailbox):
    return lambda email: ApiClient(app, sign_in(anonymous, mailbox, email).json["token"])


@pytest.fixture
def creator(sign_in_client):
    return sign_in_client("pat.lee@example.com")


def test_first_address_has_no_account_yet(creator):
    assert creator.get("/me").json == {"user": None, "organisation": None}


def test_token_without_organisation_cannot_list_tools(creator):
    assert get_error(creator.get("/tools")) == (403, "organisation_required")


def test_creator_becomes_admin_with_the_same_token(creator):
    response = creator.post("/orgs", name="Shop A", display_name="Pat")

    assert response.status_code == 201
    assert response.json["organisation"]["name"] == "Shop A"
    (user,) = creator.list_all("/users")
    assert (user["display_name"], user["role"]) == ("Pat", "admin")


def test_time_zone_defaults_to_utc(creator):
    assert creator.post("/orgs", name="Shop A").json["organisation"]["time_zone"] == "UTC"


def test_repeated_creation_returns_the_first_response(creator):
    body = {"client_id": create_id(), "name": "Shop A"}
    first = creator.post("/orgs", **body)

    second = creator.post("/orgs", **body)

    assert (second.status_code, second.json) == (201, first.json)


def test_member_cannot_create_a_second_organisation(creator):
    creator.post("/orgs", name="Shop A")

    assert get_error(creator.post("/orgs", name="Shop B")) == (409, "already_member")


def test_simultaneous_first_users_create_one_organisation(sign_in_client):
    clients = [sign_in_client(f"user{index}@example.com") for index in range(5)]

    responses = run_in_parallel([partial(client.post, "/orgs", name="Shop") for client in clients])

    assert sorted(response.status_code for response in responses) == [201, 403, 403, 403, 403]


@pytest.mark.usefixtures("organisation")
def test_creator_pattern_allows_a_further_organisation(settings, sign_in_client):
    settings.org_creator_emails = "owner@example.org, *@Example.com"

    response = sign_in_client("pat@example.com").post("/orgs", name="Shop B")

    assert response.status_code == 201


def test_creator_pattern_replaces_the_first_user_rule(settings, anonymous, mailbox):
    settings.org_creator_emails = "*@example.org"

    assert get_error(sign_in(anonymous, mailbox, "pat@example.com")) == (403, "invite_required")


def test_admin_edits_name_and_time_zone(admin, employee):
    admin.patch("/orgs/current", name="Southside", time_zone="Pacific/Auckland")

    organisation = employee.get("/me").json["organisation"]
    assert (organisation["name"], organisation["time_zone"]) == ("Southside", "Pacific/Auckland")


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "../UTC", "America", ""])
def test_unknown_time_zone_is_rejected(admin, time_zone):
    response = admin.patch("/orgs/current", time_zone=time_zone)

    assert list(response.json["fields"]) == ["time_zone"]
