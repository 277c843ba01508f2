import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from deskbell.extensions import db


@pytest.mark.usefixtures("database")
def test_migrations_produce_the_schema_of_the_models():
    migration_context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(migration_context, db.metadata) == []
