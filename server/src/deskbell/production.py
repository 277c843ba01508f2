"""The application with the real gateways, configured from the environment."""

import gc
import sys
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from flask import Flask
from pydantic import Field, ValidationError
from pydantic_settings import BaseSettings

from deskbell.app import create_app
from deskbell.gateways.file_storage import DirectoryFileStorage
from deskbell.gateways.kannel import KannelSettings, KannelSmsGateway
from deskbell.gateways.registry import Gateways
from deskbell.gateways.smtp import SmtpMailGateway, SmtpSettings
from deskbell.logs import configure_logging
from deskbell.notifications.socket_push import SocketPushGateway
from deskbell.settings import Settings

# After any other status, gunicorn restarts the worker forever.
BOOT_ERROR_EXIT_STATUS = 3

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class ProductionSettings(Settings):
    redis_url: Annotated[str, Field(pattern="^rediss?://")]
    upload_directory: Path
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"


def create_production_app(async_mode: Literal["threading", "gevent"]) -> Flask:
    settings = load_settings(ProductionSettings)
    gateways = Gateways(
        sms=KannelSmsGateway(load_settings(KannelSettings), settings),
        mail=SmtpMailGateway(load_settings(SmtpSettings)),
        push=SocketPushGateway(),
        file_storage=DirectoryFileStorage(settings.upload_directory),
    )
    configure_logging(settings.log_level)
    app = create_app(settings, gateways, async_mode)
    configure_garbage_collector()
    return app


def configure_garbage_collector() -> None:
    # A full collection would otherwise traverse every imported module, which pauses all sockets
    # and copies the memory that the worker's forked processes share.
    gc.freeze()
    # With the default of 700, one long list triggers hundreds of collections that free nothing.
    gc.set_threshold(10_000)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read settings_class from the environment. Exit with the names of invalid variables."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config.get("env_prefix", "")
        reasons = [
            f"{prefix}{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()
        ]
        print(f"Invalid settings. {'; '.join(reasons)}", file=sys.stderr)
        sys.exit(BOOT_ERROR_EXIT_STATUS)
