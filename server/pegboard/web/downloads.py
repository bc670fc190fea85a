"""Describes file responses in OpenAPI, for which spectree knows only JSON."""

from dataclasses import dataclass
from typing import Any

import spectree
from pydantic import BaseModel

from pegboard.schemas.errors import ErrorResponse

# By keys such as `HTTP_404`.
ModelsByStatus = dict[str, type[BaseModel] | None]


@dataclass(frozen=True)
class Download:
    media_types: list[str]
    # Whether the view honours `Range`, `If-Match` and `If-None-Match`.
    is_conditional: bool = False


class DownloadResponses(spectree.Response):
    def __init__(self, download: Download, error_models: ModelsByStatus) -> None:
        models = {"HTTP_200": None, **error_models}
        if download.is_conditional:
            models.update(HTTP_206=None, HTTP_304=None, HTTP_412=None, HTTP_416=ErrorResponse)
        super().__init__(**models)
        self._media_types = download.media_types

    def generate_spec(self, *args: Any, **kwargs: Any) -> dict[str, Any]:  # noqa: ANN401 - Passed through.
        responses = super().generate_spec(*args, **kwargs)
        file_body = {"schema": {"type": "string", "format": "binary"}}
        for status in responses.keys() & {"200", "206"}:
            responses[status]["content"] = dict.fromkeys(self._media_types, file_body)
        return responses
