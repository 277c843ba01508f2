"""Groups schedule columns into the sets that describe one session each."""

from dataclasses import dataclass

from deskbell.imports.layout.columns import DAY_FIELDS, Column, ImportField, filter_columns


@dataclass(frozen=True, eq=False)
class SlotColumns:
    day: Column | None
    time: Column | None
    end_time: Column | None
    duration: Column | None
    subject: Column | None
    # The day and time columns that no other session shares. A row that leaves them empty does
    # not have this session.
    own_columns: tuple[Column, ...]


def group_slot_columns(columns: list[Column]) -> list[SlotColumns]:
    day_columns = filter_columns(columns, *DAY_FIELDS)
    time_columns = filter_columns(columns, ImportField.TIME)
    anchors = day_columns if len(day_columns) >= len(time_columns) else time_columns
    candidate_lists = [
        day_columns,
        time_columns,
        filter_columns(columns, ImportField.END_TIME),
        filter_columns(columns, ImportField.DURATION),
        filter_columns(columns, ImportField.SUBJECT),
    ]
    if not anchors:
        subject = next(iter(candidate_lists[-1]), None)
        return [SlotColumns(None, None, None, None, subject, ())]

    groups = []
    for anchor in anchors:
        day, time, end_time, duration, subject = (
            find_companion(anchor, anchors, candidates) for candidates in candidate_lists
        )
        own_columns = tuple(
            column
            for column, candidates in ((day, day_columns), (time, time_columns))
            if column and (len(candidates) > 1 or column.header.is_slot)
        )
        groups.append(SlotColumns(day, time, end_time, duration, subject, own_columns))
    return groups


def find_companion(
    anchor: Column, anchors: list[Column], candidates: list[Column]
) -> Column | None:
    """Return the candidate that belongs to the same session as anchor."""
    if anchor in candidates:
        return anchor
    if len(candidates) == len(anchors):
        return candidates[anchors.index(anchor)]
    qualifier = (anchor.header.schedule.parts, anchor.header.person_key)
    for column in candidates:
        if (column.header.schedule.parts, column.header.person_key) == qualifier:
            return column
    shared_columns = [
        column
        for column in candidates
        if not column.header.schedule.parts and not column.header.person_key
    ]
    return shared_columns[0] if shared_columns else None
