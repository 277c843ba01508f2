from datetime import timedelta
from uuid import uuid4


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["subscription", *map(str, arguments)])


def test_set_changes_the_status(app, admin_client, center):
    run_command(app, "set", center.id, "active")

    assert admin_client.get("/subscription").json["status"] == "active"


def test_canceling_after_the_trial_keeps_the_earlier_expiry(app, center, clock):
    clock.move_to(center.trial_ends_at + timedelta(days=3))

    run_command(app, "set", center.id, "canceled")

    assert center.subscription_ended_at == center.trial_ends_at


def test_set_names_an_unknown_center(app, center):
    unknown_id = uuid4()

    assert (
        f"center {unknown_id} does not exist"
        in run_command(app, "set", unknown_id, "active").output
    )


def test_list_prints_each_center(app, center):
    assert run_command(app, "list").output.startswith(f"{center.id}\ttrialing")
