"""Relays socket events between processes through Redis.

Redis pub/sub drops whatever is published during an outage, including the disconnect of a revoked
socket. So a socket stays open only while no message can have been lost. Otherwise it is
disconnected, and its app reconnects, which checks its access again and refetches its data.
"""

import json
import time
from collections.abc import Iterator
from contextlib import suppress
from threading import Event, Thread
from typing import Any

import structlog
from redis import Redis, RedisError
from redis import TimeoutError as RedisTimeoutError
from redis.client import PubSub
from socketio import PubSubManager

NAMESPACE = "/"
RESET_MESSAGE = {"method": "reset_sockets"}
RETRY_INTERVAL_SECONDS = 1
PING_INTERVAL_SECONDS = 2
SUBSCRIPTION_TIMEOUT_SECONDS = 1

logger = structlog.get_logger()


class RedisSocketManager(PubSubManager):  # type: ignore[misc]  # python-socketio has no types.
    name = "redis"

    def __init__(self, redis: Redis) -> None:
        super().__init__()
        self.redis = redis
        self.subscribed = Event()
        self.is_publishing_suspended = False

    def wait_until_subscribed(self) -> bool:
        """The subscription starts with the first socket of the process, which must wait for it."""
        return self.subscribed.wait(SUBSCRIPTION_TIMEOUT_SECONDS)

    def get_participants(self, namespace: str, room: object) -> Iterator[tuple[str, str]]:
        # Disconnecting every socket takes time, in which a revoked one must receive nothing.
        if self.subscribed.is_set():
            yield from super().get_participants(namespace, room)

    def _publish(self, data: dict[str, Any]) -> None:
        # Only the first request of an outage waits for a timeout.
        if self.is_publishing_suspended:
            return
        try:
            self.redis.publish(self.channel, json.dumps(data))
        except RedisError:
            self.suspend_publishing()

    def suspend_publishing(self) -> None:
        if not self.is_publishing_suspended:
            self.is_publishing_suspended = True
            logger.exception("socket_publishing_suspended")
            Thread(target=self.resume_publishing, daemon=True).start()

    def resume_publishing(self) -> None:
        while self.is_publishing_suspended:
            time.sleep(RETRY_INTERVAL_SECONDS)
            with suppress(RedisError):
                self.redis.ping()
                self.is_publishing_suspended = False
        logger.info("socket_publishing_resumed")
        self._publish(RESET_MESSAGE)

    def _listen(self) -> Iterator[dict[str, Any]]:
        while True:
            try:
                yield from self.receive_messages()
            except RedisError:
                if self.subscribed.is_set():
                    logger.exception("socket_subscription_lost")
                self.disconnect_local_sockets()
                time.sleep(RETRY_INTERVAL_SECONDS)

    def receive_messages(self) -> Iterator[dict[str, Any]]:
        with PubSub(self.redis.connection_pool) as subscription:
            subscription.subscribe(self.channel)  # type: ignore[no-untyped-call]
            while True:
                reply = read_reply(subscription)
                message = json.loads(reply["data"]) if reply["type"] == "message" else None
                if reply["type"] == "subscribe" or message == RESET_MESSAGE:
                    self.disconnect_local_sockets()
                    self.subscribed.set()
                elif message:
                    yield message

    def disconnect_local_sockets(self) -> None:
        self.subscribed.clear()
        for socket_id, _transport_id in list(super().get_participants(NAMESPACE, None)):
            self.server.disconnect(socket_id, ignore_queue=True)


def read_reply(subscription: PubSub) -> dict[str, Any]:
    """Return the next reply. Raises RedisError if an idle connection does not answer a ping."""
    reply: dict[str, Any] | None = subscription.get_message(timeout=PING_INTERVAL_SECONDS)
    if reply is None:
        subscription.ping()
        reply = subscription.get_message(timeout=PING_INTERVAL_SECONDS)
    if reply is None:
        raise RedisTimeoutError(f"no reply to PING within {PING_INTERVAL_SECONDS} s")
    return reply
