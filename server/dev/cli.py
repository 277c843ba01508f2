"""The development application for Flask's commands: flask --app dev.cli db migrate."""

from flask import Flask

from dev.app import create_dev_app
from dev.settings import DevSettings


def create_app() -> Flask:
    return create_dev_app(DevSettings())
