from deskbell.localization import LocalizedText

EMAIL_SUBJECT = LocalizedText(en="Message from {center_name}", es="Mensaje de {center_name}")
EMAIL_FOOTER = LocalizedText(
    en="Reply to this email to answer the front desk. Attachments aren’t delivered.",
    es="Responde a este correo para contestar a recepción. Los adjuntos no se entregan.",
)
UNROUTED_SMS_TITLE = LocalizedText(en="Your text wasn’t delivered", es="Tu SMS no fue entregado")
# Only characters of the GSM alphabet, so that it fits one SMS.
UNROUTED_SMS_BODY = LocalizedText(
    en="We can't tell which center your text is for. Please send it in the Deskbell app.",
    es="No sabemos para qué centro es tu SMS. Por favor, usa la app de Deskbell para enviarlo.",
)
EMPTY_BODY = LocalizedText(en="Message with no text", es="Mensaje sin texto")
