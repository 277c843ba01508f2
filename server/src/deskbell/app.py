"""The application factory."""

from pathlib import Path
from typing import Literal

from flask_openapi import OpenAPI
from redis import Redis
from sqlalchemy import make_url

from deskbell.api.error_handlers import register_error_handlers, render_validation_error
from deskbell.api.request_logging import register_request_logging
from deskbell.api.schemas import ErrorSchema
from deskbell.auth.authorization import authorize_request
from deskbell.auth.sockets import register_socket_handlers
from deskbell.billing.commands import subscription_commands
from deskbell.billing.read_only import enforce_read_only_mode
from deskbell.celery_app import create_celery_app
from deskbell.discovery import import_modules
from deskbell.extensions import db, limiter, mail, migrate, socketio
from deskbell.gateways.registry import Gateways
from deskbell.realtime.redis_manager import RedisSocketManager
from deskbell.settings import REDIS_TIMEOUT_OPTIONS, Settings

MAX_REQUEST_BYTES = 11 * 1024 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"
# Engine.IO frees a closed socket only at its next ping, which is 25 s away by default.
SOCKET_PING_INTERVAL_SECONDS = 10
DATABASE_POOL_TIMEOUT_SECONDS = 10
DATABASE_CONNECTION_PARAMETERS = {
    # With the default page cost, which is for spinning disks, joins scan every center's rows.
    # JIT compilation takes longer than any of these queries.
    "options": "-c timezone=UTC -c random_page_cost=1.1 -c jit=off",
    "connect_timeout": 5,
    # An unreachable host fails a query after about 10 s, instead of the kernel's 15 minutes.
    "keepalives_idle": 5,
    "keepalives_interval": 2,
    "tcp_user_timeout": 10_000,
}


def create_app(
    settings: Settings, gateways: Gateways, async_mode: Literal["threading", "gevent"] = "threading"
) -> OpenAPI:
    app = OpenAPI(
        "deskbell",
        info={"title": "Deskbell API", "version": "1.0.0"},
        security_schemes={"bearer": {"type": "http", "scheme": "bearer"}},
        validation_error_model=ErrorSchema,
        validation_error_callback=render_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    app.openapi_version = "3.1.0"
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
        RATELIMIT_ENABLED=settings.address_rate_limits_enabled,
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUT_OPTIONS,
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        RATELIMIT_SWALLOW_ERRORS=True,
        SQLALCHEMY_DATABASE_URI=make_url(settings.database_url).set(
            drivername="postgresql+psycopg"
        ),
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            # Prepared statements belong to a connection, so the latest one is the fastest.
            "pool_use_lifo": True,
            "pool_size": settings.database_pool_size,
            "max_overflow": settings.database_pool_size,
            "pool_timeout": DATABASE_POOL_TIMEOUT_SECONDS,
            "hide_parameters": True,
            "connect_args": DATABASE_CONNECTION_PARAMETERS,
        },
    )
    app.extensions["settings"] = settings
    app.extensions["gateways"] = gateways

    # First, so that a request that another hook refuses has an id too.
    register_request_logging(app)
    import_modules("deskbell.models")
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    limiter.init_app(app)
    mail.init_app(app)
    # Sockets authenticate with a token and not a cookie, so their origin grants nothing.
    socketio.init_app(
        app,
        async_mode=async_mode,
        client_manager=create_socket_manager(settings),
        transports=["websocket"],
        ping_interval=SOCKET_PING_INTERVAL_SECONDS,
        cors_allowed_origins="*",
    )
    register_socket_handlers()
    app.extensions["celery"] = create_celery_app(app, settings)

    app.cli.add_command(subscription_commands)
    register_error_handlers(app)
    app.before_request(authorize_request)
    app.before_request(enforce_read_only_mode)
    for module in import_modules("deskbell", "routes"):
        app.register_api(module.router.blueprint)
    return app


def create_socket_manager(settings: Settings) -> RedisSocketManager | None:
    if settings.redis_url is None:
        return None
    return RedisSocketManager(Redis.from_url(settings.redis_url, **REDIS_TIMEOUT_OPTIONS))
