"""Removes the quoted original from an email reply."""

import re

import quotequail
from inscriptis import get_annotated_text
from inscriptis.css_profiles import CSS_PROFILES
from inscriptis.model.config import ParserConfig

HTML_CONFIG = ParserConfig(
    css=CSS_PROFILES["strict"], display_links=True, annotation_rules={"blockquote": ["quote"]}
)
# Bounds quotequail's time. It exceeds MAX_INBOUND_LENGTH, so a longer reply is marked truncated.
MAX_SCANNED_LENGTH = 50_000
BLANK_LINES_PATTERN = re.compile(r"\n{3,}")


def remove_quoted_text(text: str, center_name: str) -> str:
    """Return what the sender wrote above, between and below the quoted lines of text."""
    text = normalize_lines(text)[:MAX_SCANNED_LENGTH]
    parts = quotequail.unwrap(text)
    if parts is None:
        return text
    # quotequail calls any lines that resemble headers a forward. Such text is a quote only if it
    # is the center's own email, as Outlook includes it.
    if (
        parts["type"] == "forward"
        and center_name not in f"{parts.get('subject')} {parts.get('text')}"
    ):
        return text
    lines_below = [
        line for line in parts.get("text_bottom", "").splitlines() if not line.startswith(">")
    ]
    reply = normalize_lines("\n".join([parts.get("text_top", ""), "", *lines_below]))
    # Where quoted lines have no marker, a reply below them looks like part of the quote.
    return reply or text


def convert_html_to_text(html: str) -> str:
    """Render html as plain text, with each line of a blockquote marked by ">"."""
    document = get_annotated_text(html, HTML_CONFIG)
    quote_ranges = [(start, end) for start, end, _label in document.get("label", [])]
    lines = []
    line_start = 0
    for line in document.get("text", "").split("\n"):
        line_end = line_start + len(line)
        is_quoted = any(start < line_end and line_start < end for start, end in quote_ranges)
        lines.append(f"> {line}" if is_quoted else line)
        line_start = line_end + 1
    return "\n".join(lines)


def normalize_lines(text: str) -> str:
    trimmed_text = "\n".join(line.rstrip() for line in text.splitlines())
    return BLANK_LINES_PATTERN.sub("\n\n", trimmed_text).strip()
