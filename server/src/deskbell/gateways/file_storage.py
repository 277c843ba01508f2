from pathlib import Path
from typing import Protocol
from uuid import UUID


class FileStorage(Protocol):
    def write_file(self, file_id: UUID, content: bytes) -> None: ...

    def read_file(self, file_id: UUID) -> bytes:
        """Raises FileNotFoundError for an unknown file_id."""

    def delete_file(self, file_id: UUID) -> None: ...


class DirectoryFileStorage:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def write_file(self, file_id: UUID, content: bytes) -> None:
        self.root_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        (self.root_directory / file_id.hex).write_bytes(content)

    def read_file(self, file_id: UUID) -> bytes:
        return (self.root_directory / file_id.hex).read_bytes()

    def delete_file(self, file_id: UUID) -> None:
        (self.root_directory / file_id.hex).unlink(missing_ok=True)
