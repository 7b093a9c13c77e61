"""Hypothesis strategies for values that are invalid, or valid and extreme."""

from hypothesis import strategies

MARKER = "zqxjkv"
"""Submitted text that no error may repeat."""

_TEXTS = [
    *("", " ", ",", "'", "%", "\\", "{0}", "-", "\u0301", "\u200b", "\x1f", "\x85", "\ufdfa" * 100),
    *("ß" * 4, "İ" * 2, "²" * 5, "٣" * 10, "😀" * 100, "1" * 5000, MARKER * 2000),
    *(f"{MARKER}\x00", f"{MARKER}\ud800", f"\udfff{MARKER}" * 3, f"{MARKER}\x00{MARKER}", f"{MARKER}\uffff"),
    *(f"{MARKER}\r\nBcc: {MARKER}", f"<b>{MARKER}&", f"{MARKER}' OR 1=1 --", f"{MARKER}:* & !(", MARKER),
    *(f"{MARKER}\ud800@example.com", f"{MARKER}@xn--", f"{MARKER}@@example.com"),
    *("M1e999 0 L0 0", "Mnan nan L1 1", "M0 0 Q1", f"M0 0 L{'9' * 400} 1"),
]
_NUMBERS = [
    *(0, -1, 2**15, 2**31, 2**63, -(2**63) - 1, 10**400, 9 * 10**12, -9 * 10**12),
    *(float("nan"), float("inf"), float("-inf"), 1e308, 5e-324, -0.0, 0.5, 90, -180, "NaN", "1e999"),
]
_DATES = [
    *("0000-01-01", "0001-01-01", "1900-01-01", "1970-01-01", "2200-01-01", "9999-12-31", "2027-02-30"),
    *("2027-03-14", "2027-11-07", "01/12/2027", 0, 86_400 * 10**6),
]
_INSTANTS = [
    *("0000-01-01T00:00:00Z", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59.999999-23:59"),
    *("1900-01-01T00:00:00Z", "1970-01-01T00:00:00Z", "2200-01-01T00:00:00Z", "2027-03-14T07:00:00Z"),
    *("2027-01-12T15:00:00", "2027-01-12", "2027-01-12T23:59:60Z", "2027-01-12T15:00:00+24:00"),
    *("2027-01-13T14:58:59.999999+23:59", 0, 10**18, float("nan")),
]
_TIMES = ["00:00", "02:30", "11:00", "23:59:59.999999", "24:00", "09:00Z", "09:00+05:00", "9 am", 86_399, -1]
_UUIDS = ["0" * 32, "f" * 32, "{" + "0" * 32 + "}", "٣" * 32, MARKER * 6]
_WRONG_TYPES = [None, True, 1, MARKER, [], [None], [MARKER] * 1000, {}, {MARKER: MARKER}, {"\ud800": [[1]]}]

_REQUIRED_VALUES_BY_FORMAT = {
    "string": [f"{MARKER}\x00{MARKER}", f"{MARKER}\ud800{MARKER}"],
    "integer": [2**63],
    "number": [float("nan"), 1e308],
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": ["2027-01-12T15:00:00", "9999-12-31T23:59:59-23:59"],
    "time": ["09:00+05:00"],
    "uuid": [MARKER],
    "object": [{MARKER: MARKER}],
}
_STRATEGIES_BY_FORMAT = {
    "string": strategies.sampled_from(_TEXTS) | strategies.text(strategies.characters()),
    "integer": strategies.sampled_from(_NUMBERS) | strategies.integers(),
    "number": strategies.sampled_from(_NUMBERS) | strategies.floats(),
    "date": strategies.sampled_from(_DATES) | strategies.dates().map(str),
    "date-time": strategies.sampled_from(_INSTANTS) | strategies.datetimes().map("{}Z".format),
    "time": strategies.sampled_from(_TIMES),
    "uuid": strategies.sampled_from(_UUIDS),
}
_ANY_VALUE = strategies.sampled_from(_WRONG_TYPES) | strategies.sampled_from(_TEXTS + _NUMBERS)

RAW_BODIES = {
    "empty": b"",
    "null": b"null",
    "array": f'["{MARKER}"]'.encode(),
    "truncated": f'{{"{MARKER}": "{MARKER}'.encode(),
    "unknown_field": f'{{"{MARKER}\\ud800": "{MARKER}", "kind": "{MARKER}"}}'.encode(),
    "invalid_utf_8": b'{"query": "\xff\xfe"}',
    "deeply_nested": b"[" * 100_000 + b"]" * 100_000,
    "long_integer": b'{"version": ' + b"9" * 5000 + b"}",
}

HEADER_NAMES = [
    "Authorization",
    "X-Org-Id",
    "X-Device",
    "X-Device-Sent-At",
    "Idempotency-Key",
    "Content-Type",
]
# An HTTP server refuses control characters in a header before the application is called.
HEADER_VALUES = strategies.one_of(
    strategies.sampled_from(
        [
            *("", MARKER, MARKER * 2000, "\xff\xb2" * 16, f"Bearer {MARKER}", "Bearer e30.e30.", "0" * 32),
            *("multipart/form-data", f"multipart/form-data; boundary={MARKER}", "text/plain"),
            *(f"application/json; charset={MARKER}", "application/x-www-form-urlencoded"),
        ]
    ),
    strategies.sampled_from(_INSTANTS).map(str),
    strategies.text(strategies.characters(min_codepoint=0x20, max_codepoint=0xFF, exclude_characters="\x7f")),
).map(lambda value: value.encode("latin-1"))


def list_required_values(route_input):
    """Return the values that every run sends to `route_input`, before the generated ones."""
    values = [value for name in route_input.formats for value in _REQUIRED_VALUES_BY_FORMAT.get(name, [])]
    if "array" in route_input.formats:
        values = [[value] for value in values]
    is_null_invalid = route_input.location == "body" and "null" not in route_input.formats
    return [*values, None] if is_null_invalid else values


def build_value_strategy(route_input):
    """Return values aimed at the formats of `route_input`, and values of any other type."""
    values = strategies.one_of(
        _STRATEGIES_BY_FORMAT[name] for name in route_input.formats if name in _STRATEGIES_BY_FORMAT
    )
    if "array" in route_input.formats:
        values = strategies.lists(values | _ANY_VALUE, max_size=3)
    return values | _ANY_VALUE
