"""Typed socket events."""

from typing import Generic, TypeVar

from deskbell.api.schemas import ResponseSchema
from deskbell.extensions import socketio
from deskbell.transaction import run_after_commit

PayloadT = TypeVar("PayloadT", bound=ResponseSchema)

payload_schema_by_event_name: dict[str, type[ResponseSchema]] = {}


class SocketEvent(Generic[PayloadT]):
    """An event name with its payload schema, which the OpenAPI file lists under SocketEvents."""

    def __init__(self, name: str, payload_schema: type[PayloadT]) -> None:
        self.name = name
        payload_schema_by_event_name[name] = payload_schema

    def emit(self, payload: PayloadT, rooms: list[str]) -> None:
        """Send payload to rooms after the current transaction commits."""
        run_after_commit(lambda: self.emit_immediately(payload, rooms))

    def emit_immediately(self, payload: PayloadT, rooms: list[str]) -> None:
        # Socket.IO treats an empty list of rooms as a broadcast to every client.
        if rooms:
            socketio.server.emit(self.name, payload.model_dump(mode="json"), to=rooms)


class CacheInvalidationSchema(ResponseSchema):
    tags: list[str]


CACHE_INVALIDATED = SocketEvent("cache:invalidated", CacheInvalidationSchema)


def emit_cache_invalidation(rooms: list[str], *tags: str) -> None:
    """Make the apps in rooms refetch their queries of the routers with these tags."""
    CACHE_INVALIDATED.emit(CacheInvalidationSchema(tags=list(tags)), rooms)
