"""Creates Northside Electric, the demo company."""

from uuid import UUID

from flask import Flask

from dev.server.demo import loans, tickets
from dev.server.demo.catalogue import (
    EMAIL_DOMAIN,
    PEOPLE,
    PHOTOGRAPHED_TAGS,
    TOOL_ROWS,
    get_tool_fields,
)
from dev.server.demo.clock import set_clock
from dev.server.demo.member import Member
from dev.server.mailbox import Mailbox
from pegboard.schemas.accounts import Account
from pegboard.schemas.invites import InviteSchema
from pegboard.schemas.tools import ToolSchema
from pegboard.schemas.users import UserSchema


def seed_demo_organisation(app: Flask, mailbox: Mailbox) -> None:
    tool_ids: dict[str, UUID] = {}
    members = {person.username: Member(app, person, tool_ids) for person in PEOPLE}
    admin = members["dana"]
    with set_clock(30, "08:30"):
        create_organisation(list(members.values()), mailbox)
    with set_clock(30, "13:15"):
        create_tools(admin)

    loans.create_past_loans(members)
    tickets.create_finished_tickets(members)
    tickets.create_unfinished_tickets(members)
    loans.create_unusual_loans(members)
    loans.create_current_loans(members)

    with set_clock(6, "15:20"):
        admin.send_tool_action("D-07", "retire", note="Replaced by the cordless drills.")
        admin.send_tool_action("L-05", "retire", note="Failed its yearly inspection.")
        admin.send_request(
            "PATCH", f"/users/{members['owen'].get_user_id()}", UserSchema, active=False
        )
    with set_clock(2, "11:05"):
        for username in ("marcus", "elena"):
            invite_user(admin, f"{username}@{EMAIL_DOMAIN}", "employee")


def invite_user(admin: Member, email: str, role: str) -> None:
    admin.send_request("POST", "/invites", InviteSchema, email=email, role=role)


def create_organisation(members: list[Member], mailbox: Mailbox) -> None:
    admin, *invitees = members
    admin.sign_in(mailbox)
    admin.send_request(
        "POST",
        "/orgs",
        Account,
        name="Northside Electric",
        time_zone="America/Chicago",
        display_name=admin.person.display_name,
    )
    for invitee in invitees:
        invite_user(admin, invitee.person.email, invitee.person.role)
        invitee.sign_in(mailbox)
        invitee.send_request("PATCH", "/me", Account, display_name=invitee.person.display_name)


def create_tools(admin: Member) -> None:
    for asset_tag in TOOL_ROWS:
        fields = get_tool_fields(asset_tag)
        if asset_tag in PHOTOGRAPHED_TAGS:
            fields["photo_key"] = admin.upload_photo(asset_tag)
        admin.tool_ids[asset_tag] = admin.send_request("POST", "/tools", ToolSchema, **fields).id
