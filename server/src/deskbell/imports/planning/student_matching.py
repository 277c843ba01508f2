"""Decides which rows are the same student: those with one name and a phone in common."""

from collections import defaultdict
from collections.abc import Collection
from functools import cached_property
from uuid import uuid4

from deskbell.imports.cells.names import build_name_key
from deskbell.imports.snapshot import StudentState

Identity = tuple[str, str]


class StudentMatcher:
    """A disjoint-set forest over (name key, phone). Add every row before matching any."""

    def __init__(self, existing_students: list[StudentState]) -> None:
        self.parent_by_identity: dict[Identity, Identity] = {}
        self.existing_students = [student for student in existing_students if student.guardians]
        self.created_students: set[StudentState] = set()
        for student in self.existing_students:
            self.add_row(student.name, [guardian.phone for guardian in student.guardians])

    def find_root(self, name: str, phone: str) -> Identity:
        identity = (build_name_key(name), phone)
        path = []
        while identity in self.parent_by_identity:
            path.append(identity)
            identity = self.parent_by_identity[identity]
        self.parent_by_identity.update(dict.fromkeys(path, identity))
        return identity

    def add_row(self, name: str, phones: Collection[str]) -> None:
        if len(phones) > 1:
            root, *other_roots = {self.find_root(name, phone) for phone in phones}
            self.parent_by_identity.update(dict.fromkeys(other_roots, root))

    @cached_property
    def students_by_root(self) -> dict[Identity, list[StudentState]]:
        students_by_root = defaultdict(list)
        for student in self.existing_students:
            students_by_root[self.find_root(student.name, student.guardians[0].phone)].append(
                student
            )
        return students_by_root

    def match_student(self, name: str, phones: Collection[str]) -> StudentState | None:
        """Return the row's student, who is created if missing, or None if it fits several."""
        students = self.students_by_root[self.find_root(name, next(iter(phones)))]
        if not students:
            students.append(StudentState(uuid4(), name))
            self.created_students.add(students[0])
        if len(students) > 1:
            students = [
                student
                for student in students
                if student.active
                and set(phones) <= {guardian.phone for guardian in student.guardians}
            ]
        return students[0] if len(students) == 1 else None
