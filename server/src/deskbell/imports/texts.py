from deskbell.localization import LocalizedText

DEFAULT_SUBJECT = LocalizedText(en="Class", es="Clase")
DEFAULT_GUARDIAN_NAME = LocalizedText(en="Parent or guardian", es="Madre, padre o tutor")
