"""The page that an invite link shows where the app is not installed. It grants nothing."""

from flask import Response, request
from jinja2 import Environment, PackageLoader

from deskbell.api.access import PUBLIC
from deskbell.api.router import Router
from deskbell.localization import Locale, LocalizedText
from deskbell.settings import get_settings

router = Router("invitePage", is_documented=False)
templates = Environment(loader=PackageLoader("deskbell.invite_page"), autoescape=True)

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


@router.get("/invite", access=PUBLIC, media_type="text/html")
def get_guardian_invite_page() -> Response:
    return render_invite_page(GUARDIAN_DESCRIPTION)


@router.get("/invite/staff", access=PUBLIC, media_type="text/html")
def get_staff_invite_page() -> Response:
    return render_invite_page(STAFF_DESCRIPTION)


def render_invite_page(description: LocalizedText) -> Response:
    locale = Locale(request.accept_languages.best_match(list(Locale), Locale.EN))
    settings = get_settings()
    html = templates.get_template("invite.html").render(
        locale=locale,
        title=TITLE.render(locale),
        description=description.render(locale),
        open_label=OPEN_LABEL.render(locale),
        app_url=f"deskbell:/{request.path}",
        url_by_store={"App Store": settings.app_store_url, "Google Play": settings.play_store_url},
    )
    headers = {"Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'"}
    return Response(html, headers=headers, mimetype="text/html")
