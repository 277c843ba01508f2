from typing import Protocol

from deskbell.models.notifications import Notification


class PushGateway(Protocol):
    def send_notification(self, notification: Notification) -> None:
        """Hand a committed notification to the devices of its user."""
