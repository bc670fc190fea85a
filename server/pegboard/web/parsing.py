"""Parsing of the current request into Pydantic models."""

from flask import request
from pydantic import BaseModel, ValidationError
from werkzeug.exceptions import UnsupportedMediaType

from pegboard.errors import InvalidFieldsError
from pegboard.schemas.base import MAX_UPLOAD_BYTES

MAX_JSON_BYTES = 1024 * 1024
_MULTIPART_OVERHEAD_BYTES = 64 * 1024


def parse_query(model: type[BaseModel]) -> BaseModel:
    return model.model_validate(request.args.to_dict())


def parse_json(model: type[BaseModel]) -> BaseModel:
    """Parse with Pydantic, which unlike `json` rejects lone surrogates and deep nesting."""
    _require_content_type("application/json")
    return model.model_validate_json(request.get_data(), strict=True)


def parse_form(model: type[BaseModel]) -> BaseModel:
    _require_content_type("multipart/form-data")
    request.max_content_length = MAX_UPLOAD_BYTES + _MULTIPART_OVERHEAD_BYTES
    return model.model_validate({**request.form.to_dict(), **request.files.to_dict()})


def convert_validation_error(error: ValidationError) -> InvalidFieldsError:
    return InvalidFieldsError(
        {
            ".".join(map(str, item["loc"])) or "body": item["msg"].removeprefix("Value error, ")
            for item in error.errors(include_url=False, include_input=False)
        }
    )


def _require_content_type(content_type: str) -> None:
    if request.mimetype != content_type:
        raise UnsupportedMediaType(f"Content-Type must be {content_type}")
