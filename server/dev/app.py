"""The application with fake gateways and the /dev routes."""

from pathlib import Path

import email_validator
from flask import current_app
from flask_cors import CORS
from flask_openapi import OpenAPI

from deskbell.app import create_app
from deskbell.discovery import import_modules
from dev.fake_gateways import FakeMessageGateway, create_fake_gateways
from dev.settings import DevSettings

UPLOAD_DIRECTORY = Path(__file__).parents[1] / ".uploads"


def create_dev_app(settings: DevSettings) -> OpenAPI:
    # Accepts addresses under .test, which the fake gateway can deliver to.
    email_validator.TEST_ENVIRONMENT = True
    message_gateway = FakeMessageGateway()
    app = create_app(settings, create_fake_gateways(message_gateway, UPLOAD_DIRECTORY))
    app.extensions["fake_message_gateway"] = message_gateway
    for module in import_modules("dev", "routes"):
        app.register_api(module.router.blueprint)
    # The browser preview is served from another port.
    CORS(app, max_age=600)
    return app


def get_fake_message_gateway() -> FakeMessageGateway:
    message_gateway: FakeMessageGateway = current_app.extensions["fake_message_gateway"]
    return message_gateway
