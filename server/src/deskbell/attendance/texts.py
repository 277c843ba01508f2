"""The wording of attendance alerts."""

from datetime import datetime

from babel.dates import format_skeleton

from deskbell.attendance.visits import Visit
from deskbell.clock import get_local_date
from deskbell.localization import Locale, LocalizedText, format_local_time
from deskbell.models.attendance import (
    RETRACTED_KINDS_BY_CORRECTION,
    AlertKind,
    CollectorType,
    PickupMethod,
)
from deskbell.models.centers import Center

TITLES = {
    AlertKind.CHECKED_IN: LocalizedText(en="{name} is checked in", es="{name} ya llegó"),
    AlertKind.READY: LocalizedText(
        en="{name} is ready for pickup", es="Ya puedes recoger a {name}"
    ),
    AlertKind.ENDED: LocalizedText(en="{name} was at the center", es="{name} estuvo en el centro"),
    AlertKind.NOTE_ADDED: LocalizedText(en="A note about {name}", es="Una nota sobre {name}"),
    AlertKind.VISIT_UNDONE: LocalizedText(
        en="Correction: {name} was checked in by mistake",
        es="Corrección: la entrada de {name} se registró por error",
    ),
    AlertKind.CHECK_OUT_UNDONE: LocalizedText(
        en="Correction: {name} is not ready for pickup yet",
        es="Corrección: todavía no puedes recoger a {name}",
    ),
    AlertKind.PICKUP_UNDONE: LocalizedText(
        en="Correction: {name} was marked as picked up by mistake",
        es="Corrección: la recogida de {name} se registró por error",
    ),
}
PAST_TENSE_TITLES = {
    AlertKind.CHECKED_IN: LocalizedText(
        en="{name} was checked in earlier", es="Se registró la entrada de {name}"
    ),
    AlertKind.CHECK_OUT_UNDONE: LocalizedText(
        en="Correction: an earlier pickup alert for {name} was a mistake",
        es="Corrección: un aviso anterior para recoger a {name} fue un error",
    ),
}
PICKED_UP_TITLE = LocalizedText(en="{name} was picked up", es="Ya recogieron a {name}")
LEFT_TITLE = LocalizedText(en="{name} left the center", es="{name} salió del centro")

RETRACTED = LocalizedText(
    en="Please ignore what the desk recorded at {time}.",
    es="No tengas en cuenta lo que recepción registró a las {time}.",
)
CHECKED_IN = LocalizedText(en="Checked in at {time}.", es="Llegó a las {time}.")
READY = LocalizedText(en="Ready since {time}.", es="Te espera desde las {time}.")
FINISHED = LocalizedText(en="Finished at {time}.", es="Terminó a las {time}.")
PICKED_UP = LocalizedText(en="Picked up at {time}.", es="Recogida a las {time}.")
PICKED_UP_BY = LocalizedText(
    en="Picked up by {collector} at {time}.", es="Se fue con {collector} a las {time}."
)
LEFT_ALONE = LocalizedText(
    en="Left on their own at {time}.", es="Se fue por su cuenta a las {time}."
)
PICKUP_UNCONFIRMED = LocalizedText(en="Pickup not confirmed.", es="Recogida sin confirmar.")
EMAIL_FOOTER = LocalizedText(
    en="You can turn these alerts off in Deskbell, under Settings.",
    es="Puedes desactivar estos avisos en Deskbell, en Ajustes.",
)


def render_alert_title(kind: AlertKind, visit: Visit, student_name: str, locale: Locale) -> str:
    title = TITLES[kind]
    if kind is AlertKind.ENDED and visit.picked_up_at:
        title = LEFT_TITLE if visit.collector_type is CollectorType.ALONE else PICKED_UP_TITLE
    return title.render(locale, name=student_name)


def render_alert_body(kind: AlertKind, visit: Visit, center: Center, locale: Locale) -> str:
    """Return the center, the date unless it is today, the real times, and the note."""
    source = center.name
    if visit.date != get_local_date(center.timezone):
        source += f", {format_skeleton('MMMd', visit.date, locale=locale.value)}"
    sentences = [
        text.render(
            locale,
            time=format_local_time(instant, center.timezone, locale),
            collector=visit.collector_name,
        )
        for text, instant in list_timed_sentences(kind, visit)
        if instant
    ]
    if kind is AlertKind.ENDED and visit.pickup_method is PickupMethod.AUTOMATIC:
        sentences.append(PICKUP_UNCONFIRMED.render(locale))
    summary = f"{source}: {' '.join(sentences)}"
    is_correction = kind in RETRACTED_KINDS_BY_CORRECTION
    return f"{summary}\n{visit.note}" if visit.note and not is_correction else summary


def list_timed_sentences(
    kind: AlertKind, visit: Visit
) -> list[tuple[LocalizedText, datetime | None]]:
    if kind is AlertKind.VISIT_UNDONE:
        return [(RETRACTED, visit.events[0].at)]
    if kind is AlertKind.CHECK_OUT_UNDONE:
        return [(RETRACTED, visit.check_out_at)]
    if kind is AlertKind.PICKUP_UNDONE:
        return [(RETRACTED, visit.picked_up_at)]
    if kind is AlertKind.CHECKED_IN:
        return [(CHECKED_IN, visit.check_in_at)]
    if visit.is_open:
        return [(READY, visit.check_out_at)]
    return [
        (CHECKED_IN, visit.check_in_at),
        (FINISHED, visit.ready_at),
        (choose_pickup_sentence(visit), visit.picked_up_at),
    ]


def choose_pickup_sentence(visit: Visit) -> LocalizedText:
    if visit.collector_type is CollectorType.ALONE:
        return LEFT_ALONE
    return PICKED_UP_BY if visit.collector_name else PICKED_UP
