from collections.abc import Mapping
from typing import Any

from flask import Flask
from socketio import RedisManager
from werkzeug.middleware.proxy_fix import ProxyFix

from pegboard import cli
from pegboard.extensions import init_resources
from pegboard.routes import register_blueprints
from pegboard.settings import Settings
from pegboard.smtp import init_mail
from pegboard.sockets import init_sockets
from pegboard.tasks import init_celery
from pegboard.web.authentication import init_authentication
from pegboard.web.error_handlers import register_error_handlers
from pegboard.web.parsing import MAX_JSON_BYTES
from pegboard.web.responses import init_responses
from pegboard.web.socket_limits import limit_socket_input

# Requests publish to Redis after their commit, so a hung Redis must not block them.
_REDIS_TIMEOUTS = {"socket_timeout": 0.5, "socket_connect_timeout": 0.5}


def create_app(
    settings: Settings,
    *,
    celery_config: Mapping[str, Any] | None = None,
    socketio_options: Mapping[str, Any] | None = None,
) -> Flask:
    """Create the application. Celery and Socket.IO use Redis unless configured here."""
    app = Flask("pegboard", static_folder=None)
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BYTES
    init_resources(app, settings)
    init_authentication(app)
    init_responses(app)
    init_mail(app, settings)
    init_celery(app, celery_config or _build_celery_config(settings))
    init_sockets(app, socketio_options or _build_socketio_options(settings))
    register_error_handlers(app)
    register_blueprints(app)
    app.register_blueprint(cli.blueprint)

    proxy_count = settings.trusted_proxy_count
    wsgi_app = ProxyFix(limit_socket_input(app.wsgi_app), x_for=proxy_count, x_proto=proxy_count)
    # Assigning to wsgi_app is how Flask documents adding middleware.
    app.wsgi_app = wsgi_app  # type: ignore[method-assign]
    return app


def _build_celery_config(settings: Settings) -> dict[str, Any]:
    return {
        "broker_url": settings.redis_url,
        "broker_transport_options": {**_REDIS_TIMEOUTS, "max_retries": 0},
        "task_publish_retry": False,
    }


def _build_socketio_options(settings: Settings) -> dict[str, Any]:
    return {
        "async_mode": "gevent",
        # Without long polling, several workers need no sticky sessions.
        "transports": ["websocket"],
        # A socket authenticates by token, never by cookie, so its origin proves nothing.
        "cors_allowed_origins": "*",
        "client_manager": RedisManager(
            settings.redis_url, channel="pegboard", redis_options=_REDIS_TIMEOUTS
        ),
    }
