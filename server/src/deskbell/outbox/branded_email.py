"""Builds an email with Deskbell's HTML layout and a plain-text part."""

from dataclasses import dataclass

from jinja2 import Environment, PackageLoader

from deskbell.gateways.mail import OutgoingEmail
from deskbell.localization import Locale

templates = Environment(loader=PackageLoader("deskbell.outbox"), autoescape=True)


@dataclass(frozen=True)
class EmailLink:
    label: str
    url: str


def build_branded_email(
    recipient: str,
    locale: Locale,
    subject: str,
    paragraphs: list[str],
    *,
    code: str | None = None,
    link: EmailLink | None = None,
    footer: str | None = None,
    reply_to: str | None = None,
) -> OutgoingEmail:
    """Return the email. Every argument is plain text, and the HTML part escapes it."""
    link_text = f"{link.label}: {link.url}" if link else None
    text_blocks = [*paragraphs, code, link_text, footer]
    html_body = templates.get_template("email.html").render(
        locale=locale, subject=subject, paragraphs=paragraphs, code=code, link=link, footer=footer
    )
    return OutgoingEmail(
        recipient=recipient,
        subject=subject,
        body="\n\n".join(filter(None, text_blocks)),
        html_body=html_body,
        reply_to=reply_to,
    )
