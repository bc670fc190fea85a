from sqlalchemy import update

from pegboard.models import Organisation
from tests.support.actions import check_out
from tests.support.api_client import get_error
from tests.support.factories import create_tool


def test_write_that_times_out_on_the_lock_answers_503(deployment, admin):
    tool = create_tool(admin)

    with deployment.engine.connect() as connection:
        connection.execute(update(Organisation).values(name="Locked"))
        response = check_out(admin, tool)

    assert get_error(response) == (503, "service_unavailable")
    assert check_out(admin, tool).status_code == 200
