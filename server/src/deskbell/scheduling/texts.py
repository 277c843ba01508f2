from deskbell.localization import LocalizedText
from deskbell.models.scheduling import DeclineReason

PLURAL_WEEKDAYS = [
    LocalizedText(en="Sundays", es="domingos"),
    LocalizedText(en="Mondays", es="lunes"),
    LocalizedText(en="Tuesdays", es="martes"),
    LocalizedText(en="Wednesdays", es="miércoles"),
    LocalizedText(en="Thursdays", es="jueves"),
    LocalizedText(en="Fridays", es="viernes"),
    LocalizedText(en="Saturdays", es="sábados"),
]
DATE_PATTERN = LocalizedText(en="MMMM d", es="d 'de' MMMM")
SLOT_TIME = LocalizedText(en="{weekday} at {time}", es="los {weekday} ({time})")

REQUEST_CREATED_TITLE = LocalizedText(
    en="Schedule request for {name}", es="Solicitud de cambio para {name}"
)
REQUEST_CREATED_BODY = LocalizedText(
    en="The family asks for {subject} on {slot_time}, from {date}.",
    es="La familia pide {subject} {slot_time}, desde el {date}.",
)
REQUEST_APPROVED_TITLE = LocalizedText(
    en="{first_name}’s switch is approved", es="Cambio de {first_name} aprobado"
)
REQUEST_APPROVED_BODY = LocalizedText(
    en="{subject} is on {slot_time} from {date}.",
    es="Tendrá {subject} {slot_time} desde el {date}.",
)
REQUEST_DECLINED_TITLE = LocalizedText(
    en="{first_name}’s switch was declined", es="Cambio de {first_name} rechazado"
)
REQUEST_DECLINED_BODY_BY_REASON = {
    None: LocalizedText(
        en="The center can’t offer {slot_time}. {note}",
        es="El centro no puede ofrecer {slot_time}. {note}",
    ),
    DeclineReason.SLOT_FULL: LocalizedText(
        en="The session on {slot_time} filled up. You can ask for another time.",
        es="La sesión de {slot_time} se llenó. Puedes pedir otro horario.",
    ),
    DeclineReason.SLOT_CHANGED: LocalizedText(
        en="The session on {slot_time} is no longer offered. You can ask for another time.",
        es="La sesión de {slot_time} ya no se ofrece. Puedes pedir otro horario.",
    ),
    DeclineReason.ENROLLMENT_CHANGED: LocalizedText(
        en="{first_name}’s sessions changed after the request was sent.",
        es="Las sesiones de {first_name} cambiaron después de enviar la solicitud.",
    ),
}

SLOT_CHANGED_TITLE = LocalizedText(
    en="{first_name}’s schedule changed", es="El horario de {first_name} cambió"
)
SLOT_MOVED_BODY = LocalizedText(
    en="{subject} is now on {slot_time}, until {end_time}.",
    es="Ahora tiene {subject} {slot_time}. Hora de salida: {end_time}.",
)
SLOT_REMOVED_BODY = LocalizedText(
    en="{subject} on {slot_time} is no longer offered.",
    es="La sesión de {subject} de {slot_time} ya no se ofrece.",
)
