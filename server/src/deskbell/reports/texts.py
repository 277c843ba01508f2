from deskbell.localization import LocalizedText
from deskbell.models.attendance import AttendanceStatus

COLUMN_HEADERS = (
    LocalizedText(en="Date", es="Fecha"),
    LocalizedText(en="Student", es="Estudiante"),
    LocalizedText(en="Session", es="Sesión"),
    LocalizedText(en="Status", es="Estado"),
    LocalizedText(en="Checked in", es="Llegada"),
    LocalizedText(en="Checked out", es="Salida"),
    LocalizedText(en="Picked up", es="Recogida"),
    LocalizedText(en="Picked up by", es="Recogió"),
    LocalizedText(en="Late pickup", es="Recogida tardía"),
    LocalizedText(en="Note", es="Nota"),
)
STATUS_TEXTS = {
    AttendanceStatus.CHECKED_IN: LocalizedText(en="Here", es="Presente"),
    AttendanceStatus.READY: LocalizedText(en="Waiting for pickup", es="Esperando recogida"),
    AttendanceStatus.PICKED_UP: LocalizedText(en="Attended", es="Asistió"),
    AttendanceStatus.ABSENT: LocalizedText(en="Absent", es="Ausente"),
}
PICKUP_UNCONFIRMED = LocalizedText(en="Pickup not confirmed", es="Recogida sin confirmar")
LEFT_ALONE = LocalizedText(en="Left alone", es="Se fue por su cuenta")
YES = LocalizedText(en="Yes", es="Sí")
FILE_NAME = LocalizedText(en="attendance_{start}_{end}.csv", es="asistencia_{start}_{end}.csv")
