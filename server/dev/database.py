"""Creates and drops development and test databases on the server at DATABASE_URL."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def connect_to_server(database_url: str) -> psycopg.Connection:
    url = make_url(database_url)
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            maintenance_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=5,
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(f"Cannot reach PostgreSQL at DATABASE_URL={url}: {reason}") from None


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the URL of a new database on the server of database_url, and drop it afterwards."""
    name = f"deskbell_test_{uuid4().hex}"
    temporary_url = make_url(database_url).set(database=name).render_as_string(hide_password=False)
    create_database_if_missing(temporary_url)
    try:
        yield temporary_url
    finally:
        with connect_to_server(database_url) as connection:
            connection.execute(
                sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            )
