from unittest.mock import Mock

from redis import TimeoutError as RedisTimeoutError

from deskbell.realtime.redis_manager import RedisSocketManager


def test_only_the_first_event_of_an_outage_waits_for_redis(monkeypatch):
    redis = Mock(publish=Mock(side_effect=RedisTimeoutError))
    manager = RedisSocketManager(redis)
    monkeypatch.setattr(manager, "resume_publishing", Mock())

    for _ in range(3):
        manager.emit("attendance:updated", {}, to="staff")

    assert redis.publish.call_count == 1
