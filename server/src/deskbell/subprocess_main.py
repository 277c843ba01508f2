"""The production entry point of an instance's subprocesses, which serve its CPU-bound requests."""

from deskbell.api.subprocess_pool import serve_requests
from deskbell.production import create_production_app

# The app waits this long for an import.
REQUEST_TIMEOUT_SECONDS = 120

if __name__ == "__main__":
    serve_requests(create_production_app("threading"), REQUEST_TIMEOUT_SECONDS)
