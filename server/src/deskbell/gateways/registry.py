"""The gateways that an entry point passes to create_app."""

from dataclasses import dataclass

from flask import current_app

from deskbell.gateways.file_storage import FileStorage
from deskbell.gateways.mail import MailGateway
from deskbell.gateways.push import PushGateway
from deskbell.gateways.sms import SmsGateway


@dataclass(frozen=True)
class Gateways:
    sms: SmsGateway
    mail: MailGateway
    push: PushGateway
    file_storage: FileStorage


def get_gateways() -> Gateways:
    gateways: Gateways = current_app.extensions["gateways"]
    return gateways
