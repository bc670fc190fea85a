import shutil
import sys
from unittest.mock import patch

import pytest

from dev.server.deployment import run_deployment
from dev.server.mailbox import run_smtp_server
from system_tests.support.http_client import HttpClient, create_admin
from tests.support.databases import delete_all_rows
from tests.support.mailbox import Mailbox


@pytest.fixture(scope="session")
def shared_deployment():
    with run_deployment() as deployment:
        yield deployment


@pytest.fixture
def deployment(shared_deployment):
    """Return the deployment with no data, a new Redis, empty logs and no Celery worker."""
    deployment = shared_deployment
    with patch.dict(deployment.environment):
        yield deployment

    # pytest shows this output if the test failed.
    sys.stderr.write(deployment.gunicorn.read_log() + deployment.celery.read_log())
    deployment.celery.kill()
    deployment.redis.kill()
    deployment.start_redis()
    delete_all_rows(deployment.engine)
    shutil.rmtree(deployment.media_directory, ignore_errors=True)
    deployment.gunicorn.clear_log()
    deployment.celery.clear_log()


@pytest.fixture
def mailbox(deployment):
    """Run the Celery worker, and the SMTP server to which it delivers."""
    with run_smtp_server(Mailbox(deployment.mail_port)) as mailbox:
        deployment.celery.start()
        yield mailbox


@pytest.fixture
def anonymous(deployment):
    return HttpClient(deployment.url)


@pytest.fixture
def admin(deployment):
    return create_admin(deployment)
