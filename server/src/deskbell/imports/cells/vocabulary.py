"""Words that mark a cell as a subject, a staff member or a status."""

import re

from deskbell.imports.cells.names import is_name_like, parse_name
from deskbell.imports.cells.text import build_word_set, fold_text, split_words

MAX_ROLE_WORD_COUNT = 3

SUBJECT_WORDS = build_word_set("""
    math maths mathematics algebra prealgebra geometry calculus precalculus precalc trigonometry
    statistics arithmetic abacus reading writing phonics literacy grammar spelling essay english
    ela esl spanish french german chinese mandarin japanese latin science biology chemistry physics
    history geography coding programming robotics stem chess arts drawing painting music piano
    violin cello guitar drums flute voice singing dance ballet drama debate swimming karate
    homework prep psat matematica matematicas mates lectura escritura lectoescritura redaccion
    ingles espanol lengua lenguaje ciencia ciencias fisica quimica biologia historia arte musica
    guitarra ajedrez robotica tareas refuerzo dibujo mathematiques lecture anglais francais leitura
    portugues mathe mathematik lesen deutsch englisch
""")
# These are also given names, so they mark a subject only where no person is expected.
AMBIGUOUS_SUBJECT_WORDS = build_word_set("art frances viola act")
TEACHER_WORDS = build_word_set("""
    teacher teachers tutor tutors instructor instructors coach coaches staff employee employees
    faculty educator director directora principal coordinator manager receptionist assistant
    volunteer volunteers admin administrator therapist mentor substitute facilitator provider
    host organizer owner duty
    profesor profesora profesores profesorado profe prof maestro maestra maestros maestras docente
    docentes instructora monitor monitora coordinador coordinadora empleados professor professora
    professeur enseignant lehrer lehrerin lehrkraft insegnante
""")
OFFICE_WORDS = build_word_set("office desk reception fax oficina recepcion secretaria")
STAFF_WORDS = TEACHER_WORDS | OFFICE_WORDS
STAFF_SURNAMES = build_word_set("mentor host duty maestro lehrer")
# Before one of STAFF_SURNAMES, these make a role, such as "Peer Mentor".
ROLE_QUALIFIER_WORDS = SUBJECT_WORDS | build_word_set("""
    peer student youth academic lead head senior junior guest event class session on off the our el
""")
INACTIVE_PATTERN = re.compile(
    r"\b(?:inactiv[eoa]s?|withdr[ae]wn?|withdrawals?|cancell?(?:ed|ations?)|cancel|dropped"
    r"|drop(?![ -]?(?:ins?|off))|quit|left|former|alumni|graduated|archived?|paused|(?:on )?hold"
    r"|suspended|discontinued|stopped|terminated|unenrolled|declined|deleted|rescheduled|moved"
    r"|wait(?:ing)?[ -]?list(?:ed)?|waiting|prospects?|prospective|leads?|(?:past|old) students"
    r"|[ei]nquir(?:y|ies)|interested|interesad[oa]s?"
    r"|(?:not|no|no longer) (?:activ[eoa]|enrolled|attending|returning|inscrit[oa])"
    r"|bajas?|(?:cancel|retir|anul|paus)ad[oa]s?|suspendid[oa]s?|(?:lista de|en) espera"
    r"|exalumnos|inactif|annulee?|inativ[oa]|inaktiv|abgemeldet)\b"
)
ACTIVE_PATTERN = re.compile(
    r"\b(?:activ[eoa]s?|enrolled|current|confirmed|scheduled|booked|registered|attended|attending"
    r"|accepted|completed?|present|absent|no.?show|new|returning|trial|paid|ok|alta|vigente"
    r"|actif|aktiv|(?:inscrit|matriculad|confirmad|programad|completad|nuev|ativ)[oa]s?)\b"
)
ONE_TIME_PATTERN = re.compile(r"\b(?:make[ -]?up|one[ -](?:time|off)|recuperacion|reposicion)\b")
VACANCY_WORDS = build_word_set("""
    closed lunch break open free available empty holiday vacant no class classes session sessions
    slot spot seat x room group cerrado almuerzo descanso recreo libre disponible festivo sin clase
    table mesa aula sala
""")
HONORIFIC = r"(?:mr|mrs|ms|miss|mx|dr|dra|sr|sra|srta|mme|herr|frau)"
HONORIFIC_PATTERN = re.compile(rf"{HONORIFIC}(?:\.\s*|\s+)\w")


def is_subject(text: str) -> bool:
    words = split_words(text)
    return not SUBJECT_WORDS.isdisjoint(words) or words == ["art"]


def has_staff_word(text: str) -> bool:
    return not STAFF_WORDS.isdisjoint(split_words(text))


def is_staff_name(text: str) -> bool:
    """Return whether text is like "Mentor Lee" or "Front Desk", and not like "Ana Mentor"."""
    if not has_staff_word(text):
        return False
    words = split_words(parse_name(text))
    has_given_name = bool(words) and words[0] not in STAFF_WORDS | ROLE_QUALIFIER_WORDS
    staff_words = STAFF_WORDS.intersection(split_words(text))
    is_surname = staff_words <= STAFF_SURNAMES.intersection(words) and is_name_like(text)
    return not (has_given_name and is_surname)


def is_staff_label(text: str) -> bool:
    """Return whether text, found where a student is expected, names an adult or the office."""
    return is_staff_name(text) or HONORIFIC_PATTERN.match(fold_text(text)) is not None


def is_inactive_label(text: str) -> bool:
    return INACTIVE_PATTERN.search(fold_text(text)) is not None


def is_active_label(text: str) -> bool:
    return ACTIVE_PATTERN.search(fold_text(text)) is not None


def is_one_time_label(text: str) -> bool:
    return ONE_TIME_PATTERN.search(fold_text(text)) is not None


def is_vacancy_label(text: str) -> bool:
    """Return whether text, found where a student is expected, says that there is none."""
    return all(word in VACANCY_WORDS or word.isdigit() for word in split_words(text))


def is_role_label(text: str) -> bool:
    """Return whether text is a role such as "math teacher", and not a name like "Teacher Lee"."""
    words = split_words(text)
    return 0 < len(words) <= MAX_ROLE_WORD_COUNT and words[-1] in STAFF_WORDS
