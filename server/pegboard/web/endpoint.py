from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from inspect import signature

import spectree
from flask import Response
from pydantic import BaseModel

from pegboard.schemas.errors import ErrorResponse
from pegboard.web.authentication import Access, authorise_request
from pegboard.web.downloads import Download, DownloadResponses, ModelsByStatus
from pegboard.web.spec import api_spec

# A view returns a model, JSON text, a finished response such as a file, or nothing.
View = Callable[..., BaseModel | str | Response | None]


def define_endpoint(
    access: Access,
    response_model: type[BaseModel] | Download | None,
    status: HTTPStatus = HTTPStatus.OK,
) -> Callable[[View], Callable[..., Response]]:
    """Authorise the caller, validate the request, and describe the view in OpenAPI.

    The view receives its parameters `query`, `json` and `form` as the models that annotate them.
    """

    def decorate_view(view: View) -> Callable[..., Response]:
        tag = view.__module__.rpartition(".")[2]
        models = _describe_errors(view, access, tag)
        responses = (
            DownloadResponses(response_model, models)
            if isinstance(response_model, Download)
            else spectree.Response(**{f"HTTP_{status}": response_model}, **models)
        )
        validated_view: View = api_spec.validate(
            resp=responses,
            tags=[tag],
            security=None if access is Access.PUBLIC else {"bearer": []},
        )(view)

        @wraps(validated_view)
        def handle_request(**path_parameters: object) -> Response:
            authorise_request(access)
            result = validated_view(**path_parameters)
            if isinstance(result, Response):
                return result
            body = result.model_dump_json() if isinstance(result, BaseModel) else result
            return Response(body, status, content_type="application/json")

        return handle_request

    return decorate_view


def _describe_errors(view: View, access: Access, tag: str) -> ModelsByStatus:
    parameter_names = signature(view).parameters.keys()
    statuses = [HTTPStatus.BAD_REQUEST, HTTPStatus.SERVICE_UNAVAILABLE]
    if access is not Access.PUBLIC:
        statuses += [HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN, HTTPStatus.NOT_FOUND]
    if parameter_names & {"json", "form"}:
        statuses += [
            HTTPStatus.CONFLICT,
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
        ]
    if tag == "auth":
        statuses += [HTTPStatus.FORBIDDEN, HTTPStatus.TOO_MANY_REQUESTS]
    models: ModelsByStatus = {f"HTTP_{status}": ErrorResponse for status in sorted(statuses)}
    if "query" in parameter_names:
        # gunicorn gives this answer itself, so its body is not an ErrorResponse.
        models[f"HTTP_{HTTPStatus.REQUEST_URI_TOO_LONG}"] = None
    return models
