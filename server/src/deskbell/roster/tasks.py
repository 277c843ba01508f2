from datetime import timedelta

from celery import shared_task

from deskbell.roster import students


@shared_task
def purge_deleted_students() -> None:
    students.purge_deleted_students()


PERIODIC_TASKS = {purge_deleted_students: timedelta(hours=1)}
