import pytest

from deskbell.messaging.reply_addresses import build_reply_address
from tests.messaging.requests import build_email, list_bodies, list_messages, post_email, post_reply
from tests.support import factories

QUOTE_INTRO = "On Wed, Jan 13, 2027 at 4:00 PM, Maple Street Learning wrote:"
OUTLOOK_HEADERS = "From: Deskbell\nSent: Wednesday\nSubject: Message from Maple Street Learning"


def build_raw_email(guardian, extra_header, body):
    headers = f"From: {guardian.email}\r\nTo: {build_reply_address(guardian.id)}\r\n"
    return headers.encode() + extra_header + b"\r\n\r\n" + body


def test_conversation_runs_both_ways_by_email(client, guardian, desk_client, message_gateway):
    post_reply(desk_client, guardian, "email", "Can Maya stay late?")
    [sent_email] = message_gateway.list_messages(guardian.email)

    post_email(client, build_email(guardian, "Yes.", {"To": sent_email.reply_to}))

    assert sent_email.body.startswith("Can Maya stay late?")
    assert list_bodies(desk_client, guardian) == ["Can Maya stay late?", "Yes."]


@pytest.mark.parametrize("secret", ["wrong", "é", ""])
def test_wrong_secret_is_refused(client, guardian, secret):
    assert post_email(client, build_email(guardian), secret).status_code == 401


def test_signature_of_another_thread_is_refused(client, center, guardian):
    other_guardian = factories.create_guardian(center)
    address = build_reply_address(other_guardian.id).replace(other_guardian.id.hex, guardian.id.hex)

    response = post_email(client, build_email(guardian, headers={"To": address}))

    assert response.json["code"] == "unknown_reply_address"


def test_another_sender_is_refused(client, guardian):
    email = build_email(guardian, headers={"From": '"dana@example.com" <chidi@example.com>'})

    assert post_email(client, email).json["code"] == "sender_mismatch"


def test_addresses_match_in_any_case(client, guardian):
    headers = {"From": "Dana@Example.com", "To": build_reply_address(guardian.id).upper()}

    assert post_email(client, build_email(guardian, headers=headers)).status_code == 204


def test_redelivered_email_makes_one_message(client, guardian, desk_client):
    email = build_email(guardian)
    post_email(client, email)
    email["Received"] = "from relay.example.com"

    post_email(client, email)

    assert len(list_messages(desk_client, guardian)) == 1


@pytest.mark.parametrize(
    "headers",
    [
        {"Auto-Submitted": "auto-replied"},
        {"X-Autoreply": "yes"},
        {"Precedence": "bulk"},
        {"Return-Path": "<>"},
    ],
)
def test_automatic_email_is_dropped(client, guardian, desk_client, headers):
    post_email(client, build_email(guardian, "I am away.", headers))

    assert list_messages(desk_client, guardian) == []


@pytest.mark.parametrize(
    ("body", "expected_body"),
    [
        (f"Yes.\n\n{QUOTE_INTRO}\n> Can she stay?", "Yes."),
        (f"{QUOTE_INTRO}\n> Can she stay?\n\nYes.", "Yes."),
        (f"Hi.\n\n{QUOTE_INTRO}\n> Stay?\nYes.\n> Until?\nSix.", "Hi.\n\nYes.\nSix."),
        (f"Yes.\n\n{OUTLOOK_HEADERS}\n\nCan she stay?", "Yes."),
        ("Sí.\n\nEl mié, 13 ene 2027, Maple escribió:\n> ¿Se queda?", "Sí."),
        (f"{QUOTE_INTRO}\nCan she stay?\n\nYes.", f"{QUOTE_INTRO}\nCan she stay?\n\nYes."),
    ],
    ids=["above", "below", "between", "outlook", "spanish", "below an unmarked quote"],
)
def test_quoted_text_is_removed(client, guardian, desk_client, body, expected_body):
    post_email(client, build_email(guardian, body))

    assert list_bodies(desk_client, guardian) == [expected_body]


@pytest.mark.parametrize(
    "body",
    [
        "Maya is away.\nFrom: Monday\nTo: Thursday\nRuth collects her on Friday.",
        "See below.\n\nBegin forwarded message:\n\nFrom: Clinic\nSubject: Note\n\nNo peanuts.",
    ],
    ids=["lines like headers", "forwarded note"],
)
def test_text_that_only_resembles_a_quote_is_kept(client, guardian, desk_client, body):
    post_email(client, build_email(guardian, body))

    assert list_bodies(desk_client, guardian) == [body]


def test_html_only_email_becomes_plain_text(client, guardian, desk_client):
    html = (
        "<style>p {margin: 0}</style><p>Maya &amp; Leo<br>can <b>stay</b>.</p>"
        f"<div>{QUOTE_INTRO}</div><blockquote><p>Can they stay?</p></blockquote><p>Dana</p>"
    )

    post_email(client, build_email(guardian, html, subtype="html"))

    assert list_bodies(desk_client, guardian) == ["Maya & Leo\ncan stay.\n\nDana"]


@pytest.mark.parametrize(
    ("text", "encoding", "declared_charset"),
    [
        ("Sofía’s aquí", "cp1252", "iso-8859-1"),
        ("ありがとう", "iso-2022-jp", "iso-2022-jp"),
        ("Sofía está aquí", "cp1252", "utf-8"),
        ("Sofía está aquí", "utf-8", "unknown-8bit"),
    ],
)
def test_charset_is_decoded(client, guardian, desk_client, text, encoding, declared_charset):
    content_type = f"Content-Type: text/plain; charset={declared_charset}".encode()

    post_email(client, build_raw_email(guardian, content_type, text.encode(encoding)))

    assert list_bodies(desk_client, guardian) == [text]


def test_dropped_attachment_is_named(client, guardian, desk_client):
    email = build_email(guardian, "")
    email.add_alternative("<p></p>", subtype="html")
    email.add_attachment(b"%PDF", "application", "pdf", filename="nota médica.pdf")

    post_email(client, email)

    assert list_messages(desk_client, guardian)[0]["droppedAttachmentNames"] == ["nota médica.pdf"]


def test_encoded_attachment_name_is_decoded(client, guardian, desk_client):
    header = b'Content-Disposition: attachment; filename="=?UTF-8?Q?m=C3=A9dica.pdf?="'

    post_email(client, build_raw_email(guardian, header, b"%PDF"))

    assert list_messages(desk_client, guardian)[0]["droppedAttachmentNames"] == ["médica.pdf"]


def test_long_body_continues_in_further_messages(client, guardian, desk_client):
    body = " ".join(f"word{index}" for index in range(600))

    post_email(client, build_email(guardian, body))

    assert " ".join(list_bodies(desk_client, guardian)) == body


def test_body_over_ten_messages_is_marked_truncated(client, guardian, desk_client):
    post_email(client, build_email(guardian, "word " * 5000))

    assert list_messages(desk_client, guardian)[0]["isTruncated"]


@pytest.mark.parametrize(
    ("header", "body"),
    [
        (b"Message-ID: <[\xff@", b"a\x00b"),
        (b'Cc: "<,@:;\xe9', b"Yes."),
        (b"Content-Type: multipart/mixed", b"Yes."),
        (b"Content-Type: text/plain; charset=hex", b"Yes."),
        (b"Content-Type: text/plain; charset*", b"Yes."),
        (b"Content-Type: text/html", b"<!-- \x00"),
        (b'Content-Disposition: attachment; filename="\xff\x00"', b""),
        (b"Content-Transfer-Encoding: base64", b"=?!"),
    ],
)
def test_malformed_email_is_still_stored(client, guardian, desk_client, header, body):
    post_email(client, build_raw_email(guardian, header, body))

    assert len(list_messages(desk_client, guardian)) == 1


def test_deeply_nested_email_is_refused(client, guardian):
    header = b"Content-Type: message/rfc822"

    response = post_email(client, build_raw_email(guardian, header, (header + b"\n\n") * 2000))

    assert response.json["code"] == "invalid_email"
