"""Writes openapi.json from the routes and the socket events."""

import json
from pathlib import Path
from typing import Any

from pydantic import create_model

from deskbell.realtime.events import payload_schema_by_event_name
from dev.app import create_dev_app
from dev.settings import DevSettings

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"

SOCKET_OPERATION = {
    "operationId": "connectSocket",
    "summary": "Socket.IO over WebSocket, with auth: {token}",
    "responses": {
        "101": {
            "description": "The payload of each event, by event name",
            "content": {
                "application/json": {"schema": {"$ref": "#/components/schemas/SocketEvents"}}
            },
        }
    },
}


def build_socket_schemas() -> dict[str, Any]:
    fields: dict[str, Any] = dict(sorted(payload_schema_by_event_name.items()))
    events_model = create_model("SocketEvents", **fields)
    schema = events_model.model_json_schema(
        ref_template="#/components/schemas/{model}", mode="serialization"
    )
    return {**schema.pop("$defs"), "SocketEvents": schema}


def main() -> None:
    document = create_dev_app(DevSettings()).api_doc
    schemas = build_socket_schemas() | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    document["paths"]["/socket.io/"] = {"get": SOCKET_OPERATION}
    OUTPUT_PATH.write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    main()
