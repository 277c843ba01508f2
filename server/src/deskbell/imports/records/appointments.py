"""Separates weekly appointments from one-time ones."""

from collections import Counter

from deskbell.imports.cells.names import build_name_key
from deskbell.imports.records.record import ImportIssueCode, ImportSkipReason, Record


def mark_one_time_appointments(records: list[Record]) -> None:
    """Skip an appointment that occurs once for a student whose other appointments repeat.

    Canceled rows count as occurrences. A table in which nothing repeats is a single week.
    """
    appointments = [
        (build_name_key(record.student_name), record) for record in records if record.slots
    ]
    occurrence_counts = Counter((name_key, record.slots) for name_key, record in appointments)
    repeating_name_keys = {
        name_key for (name_key, _), count in occurrence_counts.items() if count > 1
    }
    for name_key, record in appointments:
        if record.skip_reason or occurrence_counts[name_key, record.slots] > 1:
            continue
        if name_key in repeating_name_keys:
            record.skip_reason = ImportSkipReason.ONE_TIME
        elif repeating_name_keys:
            record.add_issue(ImportIssueCode.SINGLE_DATE)
