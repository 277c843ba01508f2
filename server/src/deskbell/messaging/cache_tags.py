"""The tags of this feature's routers, which the app caches its queries under."""

MESSAGES_TAG = "messages"
THREADS_TAG = "threads"
