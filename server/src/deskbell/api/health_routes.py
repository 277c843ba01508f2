from sqlalchemy import select

from deskbell.api.access import PUBLIC
from deskbell.api.router import Router
from deskbell.api.schemas import ResponseSchema
from deskbell.extensions import db

router = Router("health")


class HealthSchema(ResponseSchema):
    status: str


@router.get("/health", access=PUBLIC)
def get_health() -> HealthSchema:
    db.session.execute(select(1))
    return HealthSchema(status="ok")
