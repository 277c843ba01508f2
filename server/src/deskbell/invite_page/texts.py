from deskbell.localization import LocalizedText

TITLE = LocalizedText(en="You’re invited to Deskbell", es="Te invitaron a Deskbell")
OPEN_LABEL = LocalizedText(en="Open the app", es="Abrir la app")
GUARDIAN_DESCRIPTION = LocalizedText(
    en="See when your kids are checked in and ready for pickup. Get the app, then sign in with "
    "the mobile number your center has for you. It’s free for parents.",
    es="Entérate de cuándo llegan tus hijos y cuándo puedes recogerlos. Instala la app y entra "
    "con el número de móvil que tiene tu centro. Es gratis para las familias.",
)
STAFF_DESCRIPTION = LocalizedText(
    en="Your center runs its front desk and shifts on Deskbell. Get the app, then sign in with "
    "the email address that received your invite.",
    es="Tu centro gestiona la recepción y los turnos con Deskbell. Instala la app y entra con el "
    "correo en el que recibiste la invitación.",
)
