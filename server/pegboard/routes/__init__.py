"""One blueprint per resource. A route authorises, validates and calls one service."""

from flask import Flask

from pegboard.routes import (
    accounts,
    auth,
    custody,
    events,
    exports,
    health,
    imports,
    invites,
    labels,
    media,
    tickets,
    tools,
    transfers,
    users,
)

_BLUEPRINTS = (
    accounts.blueprint,
    auth.blueprint,
    custody.blueprint,
    events.blueprint,
    exports.blueprint,
    health.blueprint,
    imports.blueprint,
    invites.blueprint,
    labels.blueprint,
    media.blueprint,
    tickets.blueprint,
    tools.blueprint,
    transfers.blueprint,
    users.blueprint,
)


def register_blueprints(app: Flask) -> None:
    for blueprint in _BLUEPRINTS:
        app.register_blueprint(blueprint)
