from deskbell.localization import LocalizedText

REMINDER_SUBJECT = LocalizedText(
    en="Your Deskbell trial ends on {date}", es="Tu prueba de Deskbell termina el {date}"
)
REMINDER_PARAGRAPHS = (
    LocalizedText(
        en="The free trial for {center} runs through {date}. After that, staff can still see "
        "everything but can’t check students in or make changes. Parents keep their access.",
        es="La prueba gratis de {center} dura hasta el {date}. Después, el equipo podrá verlo "
        "todo, pero no registrar llegadas ni hacer cambios. Las familias conservan su acceso.",
    ),
    LocalizedText(
        en="To keep going, open More, then Subscription, in the app, or reply to this email.",
        es="Para continuar, abre Más y luego Suscripción en la app, o responde a este correo.",
    ),
)
