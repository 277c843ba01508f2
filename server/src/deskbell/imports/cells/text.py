"""Normalization of cell text, and words that stand in for a value."""

import re
import unicodedata

INVISIBLE_PATTERN = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]"
)
LATIN_ACCENT_PATTERN = re.compile("[\u0300-\u036f]")
WORD_PATTERN = re.compile(r"[^\W\d_]+|\d+")
ASCII_PUNCTUATION = str.maketrans("‘’ʼ´“”‐‑‒–—−", "''''\"\"------")

PLACEHOLDER_PATTERN = re.compile(
    r"[-?._/*\s]*|n/?a|n/d|nan|null|none|unknown|missing|tb[adc]|ningun[oa]"
    r"|(?:no|sin) (?:phone|number|cell|e-?mail|telefono|correo|tiene)"
    r"|#(?:n/a|ref!|value!|name\?|div/0!)"
)
DITTO_PATTERN = re.compile(
    r"\(?(?:\"+|''|〃|\^+|↑|ditto|idem|same|(?:same as|see|as) above"
    r"|igual|(?:el |la )?mism[oa])\.?\)?"
)
CHECKED_PATTERN = re.compile(r"x|y|yes|si|true|verdadero|1|oui|ja|sim|checked|[✓✔✅☑☒√•●]\ufe0f?")
UNCHECKED_PATTERN = re.compile(r"n|no|false|falso|0|off|non|nein|nao|unchecked|☐")


def clean_cell(text: str) -> str:
    """Return text in NFC with single spaces, no blank lines and no invisible characters."""
    if text.isascii() and text.isprintable():
        return " ".join(text.split())
    visible_text = unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", text))
    return "\n".join(" ".join(line.split()) for line in visible_text.splitlines() if line.strip())


def fold_case(text: str) -> str:
    """Return text in lowercase NFKC, with ASCII quotes and dashes."""
    if text.isascii():
        return text.lower()
    return unicodedata.normalize("NFKC", text.translate(ASCII_PUNCTUATION)).casefold()


def fold_text(text: str) -> str:
    """Return fold_case(text) without accents. Every vocabulary is written in this form."""
    if text.isascii():
        return text.lower()
    return LATIN_ACCENT_PATTERN.sub("", unicodedata.normalize("NFD", fold_case(text)))


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(fold_text(text))


def build_word_set(words: str) -> frozenset[str]:
    return frozenset(words.split())


def has_letter(text: str) -> bool:
    return any(map(str.isalpha, text))


def is_placeholder(text: str) -> bool:
    """Return whether text is empty or says that there is no value."""
    return PLACEHOLDER_PATTERN.fullmatch(fold_text(text)) is not None


def is_ditto(text: str) -> bool:
    return DITTO_PATTERN.fullmatch(fold_text(text)) is not None


def is_checked(text: str) -> bool:
    return CHECKED_PATTERN.fullmatch(fold_text(text)) is not None


def is_unchecked(text: str) -> bool:
    return UNCHECKED_PATTERN.fullmatch(fold_text(text)) is not None
