"""Names of people."""

import html
import re

from deskbell.imports.cells.text import fold_case, has_letter, is_placeholder, split_words

MAX_NAME_WORD_COUNT = 7
ANNOTATION_PATTERN = re.compile(r"\(([^()]*)\)|\[([^\[\]]*)\]|\s[-–—]\s(.*)")
DECORATION_PATTERN = re.compile(r"^(?:\d{1,3}[.)]\s*|[-•·]\s*)|\*+|</?\w+\s?/?>")
SUFFIX_PATTERN = re.compile(r",\s*(?:jr|sr|ii|iii|iv)\b\.?", re.IGNORECASE)
CONJUNCTION_PATTERN = re.compile(r"\s*[;/&+|]\s*|,?\s+(?:and|AND|y|et|und)\s+")
NAME_PATTERN = re.compile(r"[^\d@:=$%#?!]+")


def build_name_key(name: str) -> str:
    """Return a key that is equal for names that differ in case, spacing or Unicode form."""
    return "".join(fold_case(name).split())


def build_loose_name_key(name: str) -> str:
    """Return a key that also ignores accents, punctuation and word order."""
    return " ".join(sorted(split_words(name)))


def remove_annotations(text: str) -> str:
    return DECORATION_PATTERN.sub(
        "", ANNOTATION_PATTERN.sub(" ", html.unescape(text) if ";" in text else text)
    ).strip()


def extract_annotations(text: str) -> str:
    """Return the remarks that text has in brackets or after a dash."""
    return ", ".join("".join(groups) for groups in ANNOTATION_PATTERN.findall(text))


def is_name_like(text: str) -> bool:
    name = remove_annotations(text)
    return (
        NAME_PATTERN.fullmatch(name) is not None
        and has_letter(name)
        and len(name.split()) <= MAX_NAME_WORD_COUNT
    )


def has_single_comma(text: str) -> bool:
    return SUFFIX_PATTERN.sub("", text).count(",") == 1


def parse_name(text: str) -> str:
    """Return one person's name with the given name first, or "" if text has none."""
    name = remove_annotations(text)
    if is_placeholder(name) or not has_letter(name):
        return ""
    if has_single_comma(name):
        suffix = "".join(SUFFIX_PATTERN.findall(name)).replace(",", " ")
        last_name, first_name = SUFFIX_PATTERN.sub("", name).split(",")
        name = f"{first_name} {last_name} {suffix}"
    return " ".join(name.split()).strip(",;: ")


def join_name(first_name: str, last_name: str) -> str:
    """Append last_name, unless first_name is a full name that already ends with it."""
    if fold_case(first_name).endswith(f" {fold_case(last_name)}"):
        return first_name
    return f"{first_name} {last_name}".strip()


def parse_names(text: str, *, is_list: bool = False) -> list[str]:
    """Return each name in text. With is_list, every comma and line break separates two."""
    parts = [
        part
        for segment in CONJUNCTION_PATTERN.split(remove_annotations(text))
        for line in split_lines(segment, is_list)
        for part in split_at_commas(line, is_list)
    ]
    names = [name for part in parts if (name := parse_name(part))]
    if len(names) < 2:
        return names
    # "Ruiz, Ana & Ben" and "Ana & Ben Ruiz" state the shared last name once.
    last_name = parts[0].split(",")[0] if "," in parts[0] else names[-1].partition(" ")[2]
    return [name if " " in name else join_name(name, last_name) for name in names]


def split_lines(text: str, is_list: bool) -> list[str]:
    # Below a capitalized name, a line in lowercase is a remark.
    lines = [line for line in text.splitlines() if text.islower() or not line.islower()]
    return lines if is_list or all(" " in line.strip() for line in lines) else [" ".join(lines)]


def split_at_commas(text: str, is_list: bool) -> list[str]:
    if "," not in text or SUFFIX_PATTERN.search(text):
        return [text]
    parts = [part.strip() for part in text.split(",") if part.strip()]
    has_one_last_name = len({part.split()[-1] for part in parts}) == 1
    are_full_names = has_one_last_name and all(" " in part for part in parts)
    return parts if is_list or len(parts) > 2 or are_full_names else [text]
