from http import HTTPStatus

from flask import Blueprint, Response, send_file

from pegboard.extensions import get_session, get_settings
from pegboard.schemas.media import PhotoQuery, UploadPhotoRequest, UploadPhotoResponse
from pegboard.services.media import photo_files, photos
from pegboard.web.authentication import Access, get_acting_user
from pegboard.web.downloads import Download
from pegboard.web.endpoint import define_endpoint
from pegboard.web.writes import execute_write

blueprint = Blueprint("media", __name__)


@blueprint.post("/media")
@define_endpoint(Access.MEMBER, UploadPhotoResponse, HTTPStatus.CREATED)
def upload_photo(form: UploadPhotoRequest) -> str:
    """Store a JPEG and return the key by which a later write attaches it."""
    jpegs = photo_files.convert_photo(form.file)
    # The row is committed first, so that no failure leaves a file that would never expire.
    response_json = execute_write(form, photos.register_photo)
    key = UploadPhotoResponse.model_validate_json(response_json).key
    # A replay stores the files again, unless the photo has expired since.
    if photos.is_registered(get_session(), key):
        photo_files.store_photo(get_settings().media_directory, key, jpegs)
    return response_json


@blueprint.get("/media/<key>")
@define_endpoint(Access.MEMBER, Download(["image/jpeg"], is_conditional=True))
def get_photo(key: str, query: PhotoQuery) -> Response:
    """Download a photo as JPEG."""
    path = photo_files.get_existing_photo_path(get_settings().media_directory, key, query.size)
    photos.require_visible_photo(get_session(), get_acting_user(), key)
    response = send_file(path, mimetype="image/jpeg")
    response.headers["Cache-Control"] = "private, max-age=31536000, immutable"
    return response
