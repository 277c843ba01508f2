from http import HTTPStatus

from deskbell.api.access import GUARDIAN
from deskbell.api.cache_tags import ABSENCES_TAG
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import get_current_guardian
from deskbell.scheduling import absence_service
from deskbell.scheduling.absence_schemas import ReportAbsencesBody, ReportedAbsenceListSchema

router = Router(ABSENCES_TAG)


@router.post("/students/<id>/reported-absences", access=GUARDIAN, status=HTTPStatus.CREATED)
def report_absences(path: IdPath, body: ReportAbsencesBody) -> ReportedAbsenceListSchema:
    guardian = get_current_guardian()
    absences = absence_service.report_absences(guardian, path.id, body.dates, body.reason)
    return ReportedAbsenceListSchema.model_validate({"items": absences})


@router.delete("/reported-absences/<id>", access=GUARDIAN)
def delete_reported_absence(path: IdPath) -> None:
    absence_service.delete_absence(get_current_guardian(), path.id)
