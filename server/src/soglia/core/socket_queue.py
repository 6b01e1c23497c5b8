"""The Redis message queue that carries Socket.IO events between processes."""

import logging
from collections.abc import Iterator

from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry
from socketio import RedisManager

logger = logging.getLogger(__name__)

CHANNEL_NAME = "flask-socketio"
PUBLISH_TIMEOUT_SECONDS = 1
RESUBSCRIBE_DELAY_SECONDS = 1


# python-socketio has no type annotations.
class ResynchronizingRedisManager(RedisManager):  # type: ignore[misc]
    """Closes this process's sockets when it resubscribes after an outage.

    Redis does not replay the events and revocations that were missed. A closed socket reconnects,
    which authenticates it again and makes its app refetch.
    """

    def __init__(self, redis_url: str) -> None:
        options = dict.fromkeys(
            ("socket_timeout", "socket_connect_timeout"), PUBLISH_TIMEOUT_SECONDS
        )
        super().__init__(redis_url, channel=CHANNEL_NAME, redis_options=options)

    def _listen(self) -> Iterator[bytes]:
        """Implement the subscriber hook of `PubSubManager`."""
        # A retry inside redis-py would hide the outage, and an idle channel is not a timeout.
        redis = Redis.from_url(
            self.redis_url, retry=Retry(NoBackoff(), 0), socket_timeout=None, socket_keepalive=True
        )
        was_interrupted = False
        while True:
            try:
                with redis.pubsub(ignore_subscribe_messages=True) as subscription:
                    subscription.subscribe(self.channel)
                    if was_interrupted:
                        self._close_transports()
                    # redis-py leaves `listen` unannotated.
                    for message in subscription.listen():  # type: ignore[no-untyped-call]
                        yield message["data"]
            except RedisError as error:
                logger.warning("The Socket.IO subscription to Redis failed: %s", error)
                was_interrupted = True
                self.server.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def _close_transports(self) -> None:
        for _, transport_id in self.get_participants("/", None):
            self.server.start_background_task(self.server.eio.disconnect, transport_id)
