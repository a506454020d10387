"""Queries on the OpenAPI document of the current code."""

from crewday.api import CrewdayApi
from tests.routes.records import PLACEHOLDER_PATTERN

DOCUMENT = CrewdayApi().openapi()


def normalize_line(line):
    return PLACEHOLDER_PATTERN.sub("{}", line)


OPERATIONS = {
    normalize_line(f"{method.upper()} {path}"): operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def get_operation(line):
    return OPERATIONS[normalize_line(line)]


def resolve_schema(schema):
    return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]] if "$ref" in schema else schema


def get_body_fields(request_or_response):
    schemas = [resolve_schema(content.get("schema", {})) for content in request_or_response.get("content", {}).values()]
    return {name: field for schema in schemas for name, field in schema.get("properties", {}).items()}


def get_input_fields(operation):
    """Return the schemas of the body fields, or else of the query parameters. A union gives its first member."""
    query_fields = {item["name"]: item["schema"] for item in operation.get("parameters", []) if item["in"] == "query"}
    fields = get_body_fields(operation.get("requestBody", {})) or query_fields
    return {name: resolve_schema(field.get("anyOf", [field])[0]) for name, field in fields.items()}


def contains_id(schema):
    children = [*schema.get("properties", {}).values(), *([schema["items"]] if "items" in schema else [])]
    return schema.get("format") == "uuid" or any(contains_id(resolve_schema(child)) for child in children)
