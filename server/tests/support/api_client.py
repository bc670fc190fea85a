from io import BytesIO
from uuid import uuid4


class ApiClient:
    """Calls the API as one user. A write gets a new `client_id` unless it is given one."""

    def __init__(self, app, token=None, user=None):
        self.app = app
        self.token = token
        self.user = user
        self.headers = {"Authorization": f"Bearer {token}"} if token else {}

    @property
    def id(self):
        return str(self.user.id)

    def get(self, path, **query):
        return self.send("GET", path, query_string=query or None)

    def post(self, path, **body):
        return self.send("POST", path, json={"client_id": create_id(), **body})

    def patch(self, path, **body):
        return self.send("PATCH", path, json={"client_id": create_id(), **body})

    def upload(self, path, content, **fields):
        form = {"client_id": create_id(), "file": (BytesIO(content), "upload"), **fields}
        return self.send("POST", path, data=form)

    def send(self, method, path, **options):
        client = self.app.test_client(use_cookies=False)
        return client.open(path, method=method, headers=self.headers, buffered=True, **options)

    def list_all(self, path, **query):
        """Return the items of every page."""
        items = []
        while True:
            page = expect_success(self.get(path, **query))
            items += page["items"]
            if not page["has_more"]:
                return items
            query["cursor"] = page["next_cursor"]


def create_id():
    return str(uuid4())


def expect_success(response):
    assert response.status_code < 300, response.text
    return response.json


def get_error(response):
    return response.status_code, response.json.get("code")
