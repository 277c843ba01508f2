from deskbell.localization import LocalizedText
from deskbell.models.verification_codes import CodePurpose

# Each fits one SMS segment: 160 GSM characters, or 70 with an accent.
CODE_SMS = LocalizedText(
    en="{code} is your Deskbell code. It expires in 10 minutes. Do not share it.",
    es="{code} es tu código de Deskbell. Vence en 10 min. No lo compartas.",
)

CODE_EMAIL_SUBJECT_BY_PURPOSE = {
    CodePurpose.SIGN_IN: LocalizedText(
        en="Your Deskbell sign-in code", es="Tu código para entrar en Deskbell"
    ),
    CodePurpose.CONTACT_EMAIL: LocalizedText(
        en="Confirm your email for Deskbell", es="Confirma tu correo en Deskbell"
    ),
}
CODE_EMAIL_BODY = LocalizedText(
    en="Enter this code in the Deskbell app. It works once and expires in 10 minutes.",
    es="Escribe este código en la app de Deskbell. Sirve una sola vez y vence en 10 minutos.",
)
CODE_EMAIL_FOOTER = LocalizedText(
    en="Never share this code. If you didn’t ask for it, you can ignore this email.",
    es="No compartas este código. Si no lo pediste, puedes ignorar este correo.",
)
