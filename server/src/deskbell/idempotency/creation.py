"""Makes a create route safe to retry after a lost response.

Only ids are returned. The route loads them with a query scoped to the caller, so a retry never
returns a record that was deleted, or that the caller may no longer read.
"""

import hashlib
from collections.abc import Callable, Sequence
from uuid import UUID

from flask import request
from sqlalchemy.dialects.postgresql import insert

from deskbell.auth.caller import get_current_user
from deskbell.errors import ConflictError
from deskbell.extensions import db
from deskbell.idempotency.schemas import IdempotentBody
from deskbell.models.base import Entity
from deskbell.models.idempotency_keys import IdempotencyKey


def create_record_once(
    body: IdempotentBody, create_record: Callable[[], Entity], file_content: bytes | None = None
) -> UUID:
    """Like create_records_once, for a single record."""
    [record_id] = create_records_once(body, lambda: [create_record()], file_content)
    return record_id


def create_records_once(
    body: IdempotentBody,
    create_records: Callable[[], Sequence[Entity]],
    file_content: bytes | None = None,
) -> list[UUID]:
    """Return the ids of the records of body.idempotency_key. Only a new key calls create_records.

    Raises ConflictError if the caller has used the key with another path, body or file_content.
    """
    if body.idempotency_key is None:
        return flush_records(create_records())
    request_hash = hash_request(body, file_content)
    stored_key = lock_key(body.idempotency_key, request_hash)
    if stored_key.request_hash != request_hash:
        raise ConflictError(
            "idempotency_key_reused",
            f"idempotencyKey {body.idempotency_key} was used for a different request",
        )
    if not stored_key.record_ids:
        stored_key.record_ids = flush_records(create_records())
    return stored_key.record_ids


def list_created_record_ids(key: UUID | None) -> list[UUID]:
    """Return the ids of the records that the caller has created with key."""
    stored_key = db.session.get(IdempotencyKey, (get_current_user().id, key)) if key else None
    return stored_key.record_ids if stored_key else []


def lock_key(key: UUID, request_hash: str) -> IdempotencyKey:
    """Insert the caller's key, or return the existing row once its transaction has committed."""
    statement = (
        insert(IdempotencyKey)
        .values(user_id=get_current_user().id, key=key, request_hash=request_hash)
        # The update changes nothing. Unlike DO NOTHING, it returns the existing row.
        .on_conflict_do_update(index_elements=["user_id", "key"], set_={"key": key})
        .returning(IdempotencyKey)
    )
    return db.session.scalars(statement).one()


def hash_request(body: IdempotentBody, file_content: bytes | None) -> str:
    # Without defaults, the hash survives a release that adds an optional field.
    request_text = request.path + body.model_dump_json(exclude_defaults=True)
    return hashlib.sha256(request_text.encode() + (file_content or b"")).hexdigest()


def flush_records(records: Sequence[Entity]) -> list[UUID]:
    """Return the ids of records, which a new record has only after a flush."""
    db.session.flush()
    return [record.id for record in records]
