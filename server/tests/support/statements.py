from sqlalchemy import event, func, select

from deskbell.extensions import db


def count_statements(send_request):
    """Return the number of SQL statements that send_request executes."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        send_request()
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))
