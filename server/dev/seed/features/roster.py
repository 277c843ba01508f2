from deskbell.extensions import db
from deskbell.localization import Locale
from deskbell.models.outbox import DeliveryStatus, OutboxChannel, OutboxMessage
from deskbell.models.roster import InviteDelivery, PickupContact
from deskbell.roster.invite_messages import render_invite_text
from dev.seed.context import DemoCenter


def seed_feature(demo: DemoCenter) -> None:
    guardian = demo.guardians["Fiona McKay"]
    sent_invite = OutboxMessage(
        center_id=demo.center.id,
        channel=OutboxChannel.EMAIL,
        recipient=guardian.email,
        body=render_invite_text(guardian, Locale.EN),
        status=DeliveryStatus.SENT,
    )
    db.session.add(InviteDelivery(guardian_id=guardian.id, outbox_message=sent_invite))
    demo.students["Isla McKay"].pickup_contacts.append(
        PickupContact(name="Morag Sinclair", relation="Neighbor", phone="+14155550149")
    )
