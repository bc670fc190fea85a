import re
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from dev.server.mailbox import run_smtp_server
from dev.server.processes import wait_until
from system_tests.support.http_client import HttpClient
from tests.support.api_client import expect_success, get_error
from tests.support.mailbox import Mailbox

EMAIL = "maya.chen@example.com"


def post_code_request(client):
    return client.post("/auth/request-code", email=EMAIL)


def verify_mailed_code(client, mailbox):
    wait_until(lambda: mailbox.messages, "the sign-in mail")
    return client.post("/auth/verify", email=EMAIL, code=mailbox.get_code(EMAIL))


def wait_for_retry(deployment):
    wait_until(lambda: "retry" in deployment.celery.read_log(), "a failed delivery")


def check_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"pegboard", b"smtp-password"))


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def secure_mailbox(deployment, certificate_authority):
    """Run an SMTP server that requires STARTTLS and a login, and give Celery the login."""
    deployment.environment.update(
        MAIL_USE_TLS="true", MAIL_USERNAME="pegboard", MAIL_PASSWORD="smtp-password"
    )
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    with run_smtp_server(
        Mailbox(deployment.mail_port),
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=check_login,
    ) as mailbox:
        yield mailbox


def test_code_arrives_through_redis_the_worker_and_smtp(anonymous, mailbox):
    post_code_request(anonymous)

    assert verify_mailed_code(anonymous, mailbox).status_code == 200


def test_code_arrives_over_starttls_with_a_login(
    deployment, anonymous, certificate_authority, secure_mailbox, tmp_path
):
    certificate_authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    deployment.environment["SSL_CERT_FILE"] = str(tmp_path / "authority.pem")
    deployment.celery.start()

    post_code_request(anonymous)

    assert verify_mailed_code(anonymous, secure_mailbox).status_code == 200


def test_smtp_server_with_an_untrusted_certificate_gets_no_mail(
    deployment, anonymous, secure_mailbox
):
    deployment.celery.start()

    post_code_request(anonymous)
    wait_for_retry(deployment)

    assert "CERTIFICATE_VERIFY_FAILED" in deployment.celery.read_log()
    assert secure_mailbox.messages == []


def test_mail_is_retried_after_an_smtp_outage(deployment, anonymous):
    deployment.celery.start()
    post_code_request(anonymous)
    wait_for_retry(deployment)

    with run_smtp_server(Mailbox(deployment.mail_port)) as mailbox:
        response = verify_mailed_code(anonymous, mailbox)

    assert response.status_code == 200


def test_logs_hold_no_code_or_token(deployment, anonymous):
    deployment.celery.start()
    post_code_request(anonymous)
    wait_for_retry(deployment)
    with run_smtp_server(Mailbox(deployment.mail_port)) as mailbox:
        token = expect_success(verify_mailed_code(anonymous, mailbox))["token"]
        wait_until(lambda: "succeeded" in deployment.celery.read_log(), "the task's log line")

    HttpClient(deployment.url, token).get("/me", token=token)
    wait_until(lambda: "/me" in deployment.gunicorn.read_log(), "the request's log line")

    log = deployment.gunicorn.read_log() + deployment.celery.read_log()
    assert token not in log
    assert not re.search(rf"\b{mailbox.get_code(EMAIL)}\b", log)


def test_code_request_answers_503_while_redis_is_stopped(deployment, anonymous):
    deployment.redis.kill()

    assert get_error(post_code_request(anonymous)) == (503, "service_unavailable")


def test_code_request_answers_503_while_redis_hangs(deployment, anonymous):
    deployment.redis.process.suspend()

    assert get_error(post_code_request(anonymous)) == (503, "service_unavailable")


def test_code_arrives_after_redis_restarts(deployment, anonymous, mailbox):
    post_code_request(anonymous)
    verify_mailed_code(anonymous, mailbox)
    mailbox.clear()
    deployment.redis.kill()
    deployment.start_redis()

    expect_success(post_code_request(anonymous))

    assert verify_mailed_code(anonymous, mailbox).status_code == 200
