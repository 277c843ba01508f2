from datetime import timedelta

from celery import shared_task
from sqlalchemy import and_, delete, or_

from deskbell.auth.code_limits import MAX_FAILURE_COUNT_BY_PERIOD, SEND_LIMIT_PERIOD
from deskbell.auth.sessions import IDLE_TTL, PIN_STEP_TTL, reset_sockets
from deskbell.clock import get_current_time
from deskbell.extensions import db
from deskbell.models.auth_sessions import AuthSession, AuthSessionState, AuthSessionTermination
from deskbell.models.verification_codes import CodeFailure, VerificationCode

# A failure counts for one period, and can then contribute to a block of the same length.
CODE_FAILURE_RETENTION = 2 * max(MAX_FAILURE_COUNT_BY_PERIOD)


@shared_task
def delete_expired_codes() -> None:
    """Delete the codes and failures that no limit counts any longer."""
    now = get_current_time()
    db.session.execute(
        delete(VerificationCode).where(VerificationCode.created_at <= now - SEND_LIMIT_PERIOD)
    )
    db.session.execute(
        delete(CodeFailure).where(CodeFailure.created_at <= now - CODE_FAILURE_RETENTION)
    )


@shared_task
def delete_expired_auth_sessions() -> None:
    now = get_current_time()
    is_expired = or_(
        AuthSession.last_used_at <= now - IDLE_TTL,
        and_(
            AuthSession.state == AuthSessionState.PIN_REQUIRED,
            AuthSession.created_at <= now - PIN_STEP_TTL,
        ),
    )
    reset_sockets(is_expired)
    db.session.execute(delete(AuthSession).where(is_expired))
    db.session.execute(
        delete(AuthSessionTermination).where(AuthSessionTermination.created_at <= now - IDLE_TTL)
    )


PERIODIC_TASKS = {
    delete_expired_codes: timedelta(minutes=10),
    delete_expired_auth_sessions: timedelta(hours=1),
}
