from deskbell.localization import LocalizedText
from deskbell.models.memberships import Role

INVITE_SUBJECT = LocalizedText(
    en="Join {center_name} on Deskbell", es="Únete a {center_name} en Deskbell"
)
INVITE_INTRODUCTION = LocalizedText(
    en="{inviter_name} added you to the team at {center_name} {role_phrase}.",
    es="{inviter_name} te agregó al equipo de {center_name} {role_phrase}.",
)
INVITE_INSTRUCTIONS = LocalizedText(
    en="Open Deskbell on your phone, tap “I work at a center” and enter {email}. "
    "We’ll email you a code, and you’ll choose a PIN.",
    es="Abre Deskbell en tu teléfono, toca «Trabajo en un centro» y escribe {email}. "
    "Te enviaremos un código por correo y elegirás un PIN.",
)
INVITE_LINK_LABEL = LocalizedText(en="Open Deskbell", es="Abrir Deskbell")
INVITE_FOOTER = LocalizedText(
    en="If you don’t work at {center_name}, you can ignore this email.",
    es="Si no trabajas en {center_name}, puedes ignorar este correo.",
)
PHRASE_BY_ROLE = {
    Role.ADMIN: LocalizedText(en="as an admin", es="en administración"),
    Role.DESK: LocalizedText(en="for the front desk", es="en recepción"),
    Role.TUTOR: LocalizedText(en="as a tutor", es="como docente"),
}
