"""A signed-in demo user, who acts through the real HTTP API."""

from io import BytesIO
from typing import TypeVar
from uuid import UUID, uuid4

from flask import Flask
from pydantic import BaseModel
from werkzeug.test import TestResponse

from dev.server.demo.catalogue import DEFAULT_COLOR, MANUFACTURER_COLORS, TOOL_ROWS, Person
from dev.server.demo.photos import draw_tool_photo
from dev.server.mailbox import Mailbox
from pegboard.schemas.accounts import Account, RequestCodeResponse, VerifyCodeResponse
from pegboard.schemas.media import UploadPhotoResponse
from pegboard.schemas.tickets import TicketCommentSchema, TicketDetail
from pegboard.schemas.tools import ToolDetail, ToolSchema

ResponseT = TypeVar("ResponseT", bound=BaseModel)


def parse_response(response: TestResponse, schema: type[ResponseT]) -> ResponseT:
    if not response.status.startswith("2"):
        raise RuntimeError(f"{response.request.path} answered {response.status}: {response.text}")
    return schema.model_validate_json(response.data)


class Member:
    def __init__(self, app: Flask, person: Person, tool_ids: dict[str, UUID]) -> None:
        """`tool_ids` maps asset tags to ids, and is shared by all members."""
        self.client = app.test_client()
        self.person = person
        self.tool_ids = tool_ids

    def send_request(
        self, method: str, path: str, schema: type[ResponseT], **fields: object
    ) -> ResponseT:
        body = {"client_id": uuid4(), **fields}
        return parse_response(self.client.open(path, method=method, json=body), schema)

    def sign_in(self, mailbox: Mailbox) -> None:
        email = self.person.email
        self.send_request("POST", "/auth/request-code", RequestCodeResponse, email=email)
        code = mailbox.list_mails(email)[0].code
        token = self.send_request(
            "POST", "/auth/verify", VerifyCodeResponse, email=email, code=code
        ).token
        self.client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"

    def get_user_id(self) -> UUID:
        return parse_response(self.client.get("/me"), Account).user.id

    def upload_photo(self, asset_tag: str, variant: int = 0) -> str:
        row = TOOL_ROWS[asset_tag]
        color = MANUFACTURER_COLORS.get(row["manufacturer"], DEFAULT_COLOR)
        photo = BytesIO(draw_tool_photo(row["glyph"], color, variant))
        form = {"client_id": str(uuid4()), "file": (photo, "photo.jpg")}
        return parse_response(self.client.post("/media", data=form), UploadPhotoResponse).key

    def send_tool_action(self, asset_tag: str, action: str, **fields: object) -> ToolSchema:
        return self.send_request(
            "POST", f"/tools/{self.tool_ids[asset_tag]}/{action}", ToolSchema, **fields
        )

    def check_out(self, asset_tag: str, **fields: object) -> None:
        self.send_tool_action(asset_tag, "check-out", condition="good", **fields)

    def check_in(self, asset_tag: str, condition: str = "good", **fields: object) -> None:
        photo_keys = [self.upload_photo(asset_tag, variant=len(self.person.username))]
        self.send_tool_action(
            asset_tag, "check-in", condition=condition, photo_keys=photo_keys, **fields
        )

    def check_in_broken(self, asset_tag: str, title: str, description: str) -> UUID:
        """Return the id of the High ticket that the check-in opens."""
        photo_keys = [self.upload_photo(asset_tag, variant) for variant in (1, 2)]
        ticket = {
            "title": title,
            "description": description,
            "severity": "high",
            "photo_keys": photo_keys,
        }
        self.check_in(asset_tag, "not_working", ticket=ticket)
        tool = parse_response(self.client.get(f"/tools/{self.tool_ids[asset_tag]}"), ToolDetail)
        return tool.open_tickets[0].id

    def report_problem(self, asset_tag: str, severity: str, title: str, description: str) -> UUID:
        return self.send_request(
            "POST",
            "/tickets",
            TicketDetail,
            tool_id=self.tool_ids[asset_tag],
            severity=severity,
            title=title,
            description=description,
            photo_keys=[self.upload_photo(asset_tag)],
        ).id

    def update_ticket(self, ticket_id: UUID, **fields: object) -> None:
        self.send_request("PATCH", f"/tickets/{ticket_id}", TicketDetail, **fields)

    def start_ticket(self, ticket_id: UUID) -> None:
        self.update_ticket(ticket_id, status="in_progress", assignee_id=self.get_user_id())

    def resolve_ticket(self, ticket_id: UUID, resolution: str, **fields: object) -> None:
        self.update_ticket(ticket_id, status="resolved", resolution=resolution, **fields)

    def add_comment(self, ticket_id: UUID, body: str) -> None:
        self.send_request("POST", f"/tickets/{ticket_id}/comments", TicketCommentSchema, body=body)
