"""Kombu's Redis transport, without the requeueing of unacknowledged tasks on close.

Celery 5.7 closes a lost connection twice. The second close tries to requeue through a transport
that is already released, and its AttributeError ends the worker. Periodic tasks enqueue that work
again from the database.
"""

from kombu.transport import redis


class RedisChannel(redis.Channel):
    do_restore = False


class RedisTransport(redis.Transport):
    Channel = RedisChannel
