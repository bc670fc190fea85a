"""The spectree instance that validates requests and generates the OpenAPI document."""

from collections.abc import Callable
from http import HTTPStatus
from typing import Any

from pydantic import BaseModel, ValidationError
from pydantic.json_schema import GenerateJsonSchema, JsonSchemaMode
from spectree import SecurityScheme, SpecTree
from spectree.model_adapter import ModelAdapter
from spectree.model_adapter.pydantic_adapter import PydanticModelAdapter
from spectree.models import SecureType, SecuritySchemeData
from spectree.plugins.base import Context
from spectree.plugins.flask_plugin import FlaskPlugin

from pegboard.schemas.errors import ErrorResponse
from pegboard.web.parsing import convert_validation_error, parse_form, parse_json, parse_query


class _Plugin(FlaskPlugin):
    def request_validation(
        self,
        request: Any,  # noqa: ANN401 - spectree adds the attribute `context` to Flask's request.
        query: type[BaseModel] | None,
        json: type[BaseModel] | None,
        form: type[BaseModel] | None,
        _headers: None,
        _cookies: None,
    ) -> None:
        try:
            request.context = Context(
                query=parse_query(query) if query else None,
                json=parse_json(json) if json else None,
                form=parse_form(form) if form else None,
                headers=None,
                cookies=None,
            )
        except ValidationError as error:
            raise convert_validation_error(error) from error

    def validate_response(
        self, resp: object, *_args: object, **_kwargs: object
    ) -> tuple[object, None]:
        """Pass responses through: the default buffers files and validates JSON a second time."""
        return resp, None

    def get_func_operation_id(
        self, func: Callable[..., object], *_args: str, **_kwargs: str
    ) -> str:
        return func.__name__


class _UntitledFieldsGenerator(GenerateJsonSchema):
    """Omits field titles, which only repeat the name and become comments in generated types."""

    def field_title_should_be_set(self, _schema: object) -> bool:
        return False


class _ModelAdapter(PydanticModelAdapter):
    def json_schema(
        self, model: type[BaseModel], *, ref_template: str, mode: JsonSchemaMode = "validation"
    ) -> dict[str, Any]:
        return model.model_json_schema(
            ref_template=ref_template, mode=mode, schema_generator=_UntitledFieldsGenerator
        )


_model_adapter: ModelAdapter[Any, Any, Any] = _ModelAdapter()

api_spec = SpecTree(
    backend=_Plugin,
    model_adapter=_model_adapter,
    title="Pegboard API",
    version="1.0.0",
    validation_error_status=HTTPStatus.BAD_REQUEST,
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__.removesuffix("Schema"),
    nested_naming_strategy=lambda _parent, child: child.removesuffix("Schema"),
    security_schemes=[
        SecurityScheme(
            name="bearer", data=SecuritySchemeData(type=SecureType.HTTP, scheme="bearer")
        )
    ],
)
