from datetime import timedelta

from celery import shared_task

from deskbell.billing.reminders import send_due_reminders


@shared_task
def send_trial_reminders() -> None:
    send_due_reminders()


PERIODIC_TASKS = {send_trial_reminders: timedelta(minutes=15)}
