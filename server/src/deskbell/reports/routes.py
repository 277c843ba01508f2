from deskbell.api.access import ADMIN
from deskbell.api.router import Router
from deskbell.auth.caller import get_current_center, get_current_user
from deskbell.cpu_priority import CpuPriority
from deskbell.reports.csv_export import export_attendance
from deskbell.reports.schemas import AttendanceReportSchema, ReportFileSchema, ReportRangeQuery
from deskbell.reports.summary import summarize_attendance

router = Router("reports")


@router.get("/reports/attendance", access=ADMIN)
def get_attendance_report(query: ReportRangeQuery) -> AttendanceReportSchema:
    return summarize_attendance(get_current_center(), query.from_date, query.to_date)


@router.get("/reports/attendance/export", access=ADMIN, subprocess_priority=CpuPriority.IDLE)
def export_attendance_report(query: ReportRangeQuery) -> ReportFileSchema:
    return export_attendance(
        get_current_center(), query.from_date, query.to_date, get_current_user().locale
    )
