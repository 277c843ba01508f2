from contextlib import suppress

import pytest
from flask import Flask

from deskbell.celery_app import create_celery_app
from dev.settings import DevSettings
from dev.stack.data_stores import create_redis


@pytest.fixture
def redis(tmp_path):
    process, url = create_redis(tmp_path)
    process.start()
    yield process, url
    process.kill()


def test_lost_connection_with_an_unacknowledged_task_closes_cleanly(redis):
    process, url = redis
    celery_app = create_celery_app(Flask(__name__), DevSettings(redis_url=url))
    connection = celery_app.connection_for_read()
    queue = connection.SimpleQueue("tasks")
    queue.put("task")
    queue.get(timeout=5)
    # A pending BRPOP on two channels makes collect() fail before it has closed the first.
    with suppress(queue.Empty):
        connection.SimpleQueue("other", channel=connection.channel()).get(timeout=0.01)
    process.kill()

    connection.collect()
    connection.close()

    assert queue.channel.closed
