MAX_PREVIEW_LENGTH = 160


def build_preview(text: str) -> str:
    """Return the start of text on one line, for the body of a notification."""
    line = " ".join(text.split())
    return line if len(line) <= MAX_PREVIEW_LENGTH else f"{line[: MAX_PREVIEW_LENGTH - 1]}…"
