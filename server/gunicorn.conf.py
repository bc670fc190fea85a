"""Settings of `gunicorn`. GUNICORN_CMD_ARGS overrides them, for example `--workers 4`.

Never preload the application: psycopg cooperates with gevent only if it is imported after the
worker has patched the standard library.
"""

wsgi_app = "pegboard.wsgi:app"
bind = "127.0.0.1:8000"
workers = 2
worker_class = "gevent"
# Every phone with the app open holds one connection for its socket.
worker_connections = 5000
# Longer than the proxy's own timeout, so that it never reuses a connection that is closing.
keepalive = 75
# Sockets never finish, so a worker that has one always takes this long to stop.
graceful_timeout = 10
control_socket_disable = True

accesslog = "-"
# Request id, method, path without the query, status, bytes and duration.
access_log_format = "%(t)s [%({x-request-id}o)s] %(m)s %(U)s %(s)s %(B)s %(M)sms"
