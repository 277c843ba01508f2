"""The production entry point of an instance's subprocesses. Its argument is a CpuPriority."""

import sys

from deskbell.api.subprocess_pool import serve_requests
from deskbell.cpu_priority import CpuPriority, set_idle_priority
from deskbell.production import create_production_app

# The app waits this long for an import.
REQUEST_TIMEOUT_SECONDS = 120

if __name__ == "__main__":
    app = create_production_app("threading")
    # After the startup, which has no timeout.
    if CpuPriority(sys.argv[1]) is CpuPriority.IDLE:
        set_idle_priority()
    serve_requests(app, REQUEST_TIMEOUT_SECONDS)
