from tests.routes.records import GENERATED_VALUES, PLACEHOLDER_PATTERN


def get_record_names(value):
    return set(PLACEHOLDER_PATTERN.findall(str(value))) - {*GENERATED_VALUES, "colleague_address"}


def get_references(route):
    """Return the values of the route's fields that hold the id of a record, by field name."""
    body = route.body if isinstance(route.body, dict) else {}
    return {name: value for name, value in body.items() if get_record_names(value)} | route.references
