"""The page that an invite link shows where the app is not installed. It grants nothing."""

from flask import Response, request
from jinja2 import Environment, PackageLoader

from deskbell.api.access import PUBLIC
from deskbell.api.request_locale import find_request_locale
from deskbell.api.router import Router
from deskbell.invite_page import texts
from deskbell.localization import Locale, LocalizedText
from deskbell.settings import get_settings

router = Router("invitePage", is_documented=False)
templates = Environment(loader=PackageLoader("deskbell.invite_page"), autoescape=True)


@router.get("/invite", access=PUBLIC, media_type="text/html")
def get_guardian_invite_page() -> Response:
    return render_invite_page(texts.GUARDIAN_DESCRIPTION)


@router.get("/invite/staff", access=PUBLIC, media_type="text/html")
def get_staff_invite_page() -> Response:
    return render_invite_page(texts.STAFF_DESCRIPTION)


def render_invite_page(description: LocalizedText) -> Response:
    locale = find_request_locale() or Locale.EN
    settings = get_settings()
    html = templates.get_template("invite.html").render(
        locale=locale,
        title=texts.TITLE.render(locale),
        description=description.render(locale),
        open_label=texts.OPEN_LABEL.render(locale),
        app_url=f"deskbell:/{request.path}",
        url_by_store={"App Store": settings.app_store_url, "Google Play": settings.play_store_url},
    )
    headers = {"Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'"}
    return Response(html, headers=headers, mimetype="text/html")
