from deskbell.localization import Locale
from deskbell.outbox.branded_email import build_branded_email


def test_html_part_escapes_user_text():
    email = build_branded_email("dana@example.com", Locale.EN, "Invite", ["<b>Maple</b>"])

    assert "&lt;b&gt;Maple&lt;/b&gt;" in email.html_body
