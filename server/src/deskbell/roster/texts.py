from deskbell.localization import LocalizedText

INVITE_SUBJECT = LocalizedText(
    en="{center} invited you to Deskbell",
    es="{center} te invitó a Deskbell",
)
INVITE_PURPOSE = LocalizedText(
    en=(
        "{center} uses Deskbell to tell you when your child is checked in and ready for pickup. "
        "It’s free for parents."
    ),
    es=(
        "{center} usa Deskbell para avisarte cuando tu hijo o hija llega y cuando ya puedes ir a "
        "recogerle. Es gratis para las familias."
    ),
)
INVITE_INSTRUCTIONS = LocalizedText(
    en=(
        "Open the app and sign in with your phone number ending in {phone_suffix}. "
        "There’s no account to set up and no password."
    ),
    es=(
        "Abre la app e inicia sesión con tu número de teléfono terminado en {phone_suffix}. "
        "No necesitas crear una cuenta ni una contraseña."
    ),
)
INVITE_LINK_LABEL = LocalizedText(en="Open Deskbell", es="Abrir Deskbell")
INVITE_FOOTER = LocalizedText(
    en="If you don’t know {center}, you can ignore this email.",
    es="Si no conoces {center}, puedes ignorar este correo.",
)
# Only characters of the GSM alphabet, which keeps the SMS at its lowest cost.
INVITE_SHORT_TEXT = LocalizedText(
    en=(
        "{center} invited you to Deskbell for check-in and pickup alerts. "
        "Sign in with your phone number: {url}"
    ),
    es=(
        "{center} te invita a Deskbell para recibir avisos de llegada y recogida. "
        "Entra con tu teléfono: {url}"
    ),
)
