"""Reads routes and their inputs from the application's OpenAPI document."""

from dataclasses import dataclass

from porchnote.openapi import build_openapi_document

_DOCUMENT = build_openapi_document()

OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in _DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


@dataclass(frozen=True)
class RouteInput:
    """A parameter, or a property of the JSON body. `formats` holds its JSON Schema types and formats."""

    location: str
    name: str
    formats: tuple[str, ...]


def iterate_schemas(schema):
    """Yield `schema`, and the schemas that it refers to, chooses between or is an array of."""
    yield schema
    if "$ref" in schema:
        yield from iterate_schemas(_DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    if "items" in schema:
        yield from iterate_schemas(schema["items"])
    for alternative in [*schema.get("anyOf", []), *schema.get("oneOf", [])]:
        yield from iterate_schemas(alternative)


def list_route_inputs(route_name, body=None):
    """If the request body is a tagged union, `body` selects one of its members."""
    operation = OPERATIONS[route_name]
    inputs = [
        _build_input(parameter["in"], parameter["name"], parameter["schema"])
        for parameter in operation.get("parameters", [])
        if parameter.get("in") in ("path", "query")
    ]
    json_content = operation.get("requestBody", {}).get("content", {}).get("application/json", {})
    for schema in iterate_schemas(json_content.get("schema", {})):
        properties = schema.get("properties", {})
        if all(properties.get(name, {}).get("const", value) == value for name, value in (body or {}).items()):
            inputs += [_build_input("body", *item) for item in properties.items()]
    return list(dict.fromkeys(inputs))


def returns_file(route_name):
    return any(media_type != "application/json" for media_type in _get_reply_content(route_name))


def list_reply_schema_names(route_name):
    """Return the name of every schema in a successful reply, at any depth."""
    names = set()
    pending_schemas = [content.get("schema", {}) for content in _get_reply_content(route_name).values()]
    while pending_schemas:
        for schema in iterate_schemas(pending_schemas.pop()):
            if "properties" in schema and schema["title"] not in names:
                names.add(schema["title"])
                pending_schemas += schema["properties"].values()
    return names


def _get_reply_content(route_name):
    responses = OPERATIONS[route_name]["responses"]
    return next(responses[status] for status in responses if status.startswith("2")).get("content", {})


def _build_input(location, name, input_schema):
    formats = [schema.get("format", schema.get("type")) for schema in iterate_schemas(input_schema)]
    return RouteInput(location, name, tuple(filter(None, formats)))
