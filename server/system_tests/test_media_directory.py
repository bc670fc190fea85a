import psutil
import pytest

from tests.support.api_client import create_id, get_error
from tests.support.factories import build_jpeg
from tests.support.files import count_files


def limit_file_size(deployment, max_bytes):
    for worker in deployment.list_workers():
        worker.rlimit(psutil.RLIMIT_FSIZE, (max_bytes, psutil.RLIM_INFINITY))


@pytest.fixture
def file_size_limit(deployment):
    """Make each write past 10 kB fail, as on a full disk."""
    deployment.gunicorn.kill()
    # Under the limit, Python would leave truncated bytecode files behind.
    deployment.environment["PYTHONDONTWRITEBYTECODE"] = "1"
    deployment.start_gunicorn()
    limit_file_size(deployment, 10_000)
    yield
    limit_file_size(deployment, psutil.RLIM_INFINITY)


@pytest.fixture
def blocked_media_path(deployment):
    """Put a file in place of the media directory; permissions would not stop root."""
    deployment.media_directory.touch()
    return deployment.media_directory


@pytest.mark.usefixtures("blocked_media_path")
def test_unwritable_media_directory_answers_503(admin):
    assert get_error(admin.upload("/media", build_jpeg())) == (503, "service_unavailable")


@pytest.mark.usefixtures("blocked_media_path")
def test_failure_is_logged_with_its_request_id(deployment, admin):
    request_id = admin.upload("/media", build_jpeg()).headers["X-Request-ID"]

    assert f"[{request_id}] ERROR" in deployment.gunicorn.read_log()


def test_failed_upload_succeeds_when_it_is_retried(admin, blocked_media_path):
    client_id = create_id()
    admin.upload("/media", build_jpeg(), client_id=client_id)
    blocked_media_path.unlink()

    key = admin.upload("/media", build_jpeg(), client_id=client_id).json["key"]

    assert admin.get(f"/media/{key}").status_code == 200


@pytest.mark.usefixtures("file_size_limit")
def test_write_that_runs_out_of_space_leaves_no_partial_file(deployment, admin):
    response = admin.upload("/media", build_jpeg((1600, 1200)))

    assert get_error(response) == (503, "service_unavailable")
    assert count_files(deployment.media_directory) == 0
