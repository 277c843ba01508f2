"""The operator's commands. No API route sets a subscription's status."""

from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select

from deskbell.billing.service import set_subscription_status
from deskbell.extensions import db
from deskbell.models.centers import Center, SubscriptionStatus
from deskbell.transaction import begin_transaction

subscription_commands = AppGroup("subscription", help="List and set centers' subscriptions.")


@subscription_commands.command("list")
def list_subscriptions() -> None:
    """Print each center's id, status, trial end and name."""
    for center in db.session.scalars(select(Center).order_by(Center.name)):
        click.echo(describe_center(center))


@subscription_commands.command("set")
@click.argument("center_id", type=click.UUID)
@click.argument("status", type=click.Choice([status.value for status in SubscriptionStatus]))
def set_subscription(center_id: UUID, status: str) -> None:
    """Set the subscription status of the center with CENTER_ID."""
    with begin_transaction():
        center = db.session.get(Center, center_id)
        if center is None:
            raise click.ClickException(f"center {center_id} does not exist")
        set_subscription_status(center, SubscriptionStatus(status))
    click.echo(describe_center(center))


def describe_center(center: Center) -> str:
    trial_end = center.trial_ends_at.isoformat()
    return f"{center.id}\t{center.subscription_status}\t{trial_end}\t{center.name!r}"
