import requests
from werkzeug.test import EnvironBuilder, TestResponse

from dev.server.processes import WAIT_TIMEOUT_SECONDS
from tests.support.api_client import ApiClient, create_id, expect_success


class HttpClient(ApiClient):
    """An `ApiClient` that opens a real connection for each request."""

    def __init__(self, url, token=None):
        super().__init__(app=None, token=token)
        self.url = url

    def send(self, method, path, **options):
        request = EnvironBuilder(
            path, self.url, method=method, headers=self.headers, **options
        ).get_request()
        response = requests.request(
            method,
            request.url,
            headers=dict(request.headers),
            data=request.get_data(),
            timeout=WAIT_TIMEOUT_SECONDS,
        )
        return TestResponse([response.content], response.status_code, response.headers, request)


def sign_in_without_mail(deployment, email):
    return HttpClient(deployment.url, deployment.issue_token(email))


def create_admin(deployment):
    """Return the signed-in admin of a new organisation."""
    admin = sign_in_without_mail(deployment, f"{create_id()}@example.com")
    expect_success(admin.post("/orgs", name="Northside Electric", display_name="Maya Chen"))
    return admin
