import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import text

from deskbell.extensions import db
from tests.messaging.factories import create_message
from tests.support.factories import create_student


@pytest.mark.usefixtures("database")
def test_migrations_produce_the_schema_of_the_models():
    migration_context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(migration_context, db.metadata) == []


def migrate_from_0001(search_vector):
    downgrade(revision="0001")
    db.session.execute(
        text("UPDATE messages SET search_vector = CAST(:words AS tsvector)"),
        {"words": search_vector},
    )
    db.session.commit()
    upgrade()


def test_search_finds_a_message_of_revision_0001(guardian, desk_client):
    create_message(guardian, body="Llegamos el miércoles.")

    migrate_from_0001("llegamos el miercoles")

    [thread] = desk_client.get("/threads?search=mierc+llegamos").json["items"]
    assert thread["preview"] == "Llegamos el miércoles."


def test_message_of_revision_0001_without_words_is_kept(guardian, desk_client):
    create_message(guardian, body="👍")

    migrate_from_0001("")

    [thread] = desk_client.get("/threads").json["items"]
    assert thread["preview"] == "👍"


def test_search_finds_a_student_of_revision_0001(center, guardian, desk_client):
    create_student(center, [guardian], name="Sofía O’Brien")
    create_message(guardian, body="OK")

    migrate_from_0001("ok")

    [thread] = desk_client.get("/threads?search=sofia+o'b").json["items"]
    assert thread["guardianName"] == guardian.name
