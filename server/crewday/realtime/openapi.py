from collections.abc import Sequence
from typing import Any

from pydantic.json_schema import JsonSchemaMode, models_json_schema

from crewday.core.features import Feature
from crewday.core.frames import SocketFrame


def build_union_schemas(name: str, frames: Sequence[type[SocketFrame]], mode: JsonSchemaMode) -> dict[str, Any]:
    references, root = models_json_schema(
        [(frame, mode) for frame in frames], ref_template="#/components/schemas/{model}"
    )
    schemas: dict[str, Any] = root["$defs"]
    for frame in frames:
        schemas[frame.__name__]["required"] = ["type", "data"]
    return schemas | {name: {"oneOf": list(references.values())}}


def build_frame_schemas(features: Sequence[Feature]) -> dict[str, Any]:
    """Return the OpenAPI schemas `ServerFrame` and `ClientFrame`, and those that they refer to."""
    server_frames = [frame for feature in features for frame in feature.server_frames]
    client_frames = [frame for feature in features for frame in feature.frame_handlers]
    return {
        **build_union_schemas("ClientFrame", client_frames, "validation"),
        **build_union_schemas("ServerFrame", server_frames, "serialization"),
    }
