from typing import NamedTuple

from deskbell.localization import LocalizedText


class NotificationText(NamedTuple):
    title: LocalizedText
    body: LocalizedText


DATE_PATTERN = LocalizedText(en="EEE, MMM d", es="EEE d 'de' MMM")
SHIFT_TIME = LocalizedText(en="{date}, {start} – {end}", es="{date}, {start} – {end}")
MULTIPLE_SHIFTS = LocalizedText(en="{first}, and {count} more", es="{first}, y {count} más")
PERIOD = LocalizedText(en="{period}", es="{period}")

SHIFT_ASSIGNED = NotificationText(
    LocalizedText(en="You have a new shift", es="Tienes un turno nuevo"), PERIOD
)
SHIFT_MOVED = NotificationText(
    LocalizedText(en="Your shift changed", es="Tu turno cambió"),
    LocalizedText(en="New time: {period}", es="Nuevo horario: {period}"),
)
SHIFT_REMOVED = NotificationText(
    LocalizedText(en="A shift was taken off your schedule", es="Se quitó un turno de tu horario"),
    PERIOD,
)
SHIFTS_RELEASED = NotificationText(
    LocalizedText(en="{name}’s shifts are now open", es="Los turnos de {name} quedaron libres"),
    PERIOD,
)
SHIFT_OPENED = NotificationText(
    LocalizedText(en="An open shift needs someone", es="Hay un turno libre por cubrir"), PERIOD
)
COVER_REQUESTED = NotificationText(
    LocalizedText(en="{name} needs cover", es="{name} necesita un reemplazo"), PERIOD
)
COVER_TAKEN = NotificationText(
    LocalizedText(en="{name} took the shift", es="{name} tomó el turno"), PERIOD
)
TIME_OFF_REQUESTED = NotificationText(
    LocalizedText(en="{name} asked for time off", es="{name} pidió días libres"), PERIOD
)
TIME_OFF_WITHDRAWN = NotificationText(
    LocalizedText(en="{name} canceled their time off", es="{name} canceló sus días libres"), PERIOD
)
TIME_OFF_APPROVED = NotificationText(
    LocalizedText(en="Your time off is approved", es="Se aprobaron tus días libres"), PERIOD
)
TIME_OFF_DECLINED = NotificationText(
    LocalizedText(en="Your time off was declined", es="Se rechazaron tus días libres"), PERIOD
)
