"""Index the inbox search by center"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

SEARCH_NAME_TABLES = ("guardians", "students")
SEARCH_NAME_EXPRESSION = (
    r"lower(regexp_replace(normalize(name, NFD), '[\u0300-\u036f\u0027\u2019]', '', 'g'))"
)


def upgrade() -> None:
    for table_name in SEARCH_NAME_TABLES:
        expression = sa.Computed(SEARCH_NAME_EXPRESSION, persisted=True)
        op.add_column(table_name, sa.Column("search_name", sa.Text(), expression, nullable=False))
    # Renamed, so that a process of the previous release cannot store terms without the prefix.
    rewrite_column("search_vector", "search_terms", "left(threads.center_id::text, 8) || term")


def downgrade() -> None:
    rewrite_column("search_terms", "search_vector", "substr(term, 9)")
    for table_name in SEARCH_NAME_TABLES:
        op.drop_column(table_name, "search_name")


def rewrite_column(old_name: str, new_name: str, term_expression: str) -> None:
    op.drop_index(op.f(f"ix_messages_{old_name}"), table_name="messages")
    op.alter_column("messages", old_name, new_column_name=new_name)
    op.execute(
        f"""
        UPDATE messages
        SET {new_name} = array_to_tsvector(
            ARRAY(SELECT {term_expression} FROM unnest(tsvector_to_array({new_name})) AS term)
        )
        FROM threads
        WHERE threads.id = messages.thread_id
        """
    )
    op.create_index(op.f(f"ix_messages_{new_name}"), "messages", [new_name], postgresql_using="gin")
