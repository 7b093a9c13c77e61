"""Validation of a signature's SVG path data."""

import re
from typing import Annotated

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from porchnote.core.fields import build_text_constraints
from porchnote.core.limits import MAX_SIGNATURE_PATH_LENGTH

SIGNATURE_WIDTH = 600
SIGNATURE_HEIGHT = 300
MIN_SIGNATURE_EXTENT = 10

Point = tuple[float, float]

_POINT_COUNTS = {"M": 1, "L": 1, "Q": 2}


def parse_signature_path(svg_path: str) -> list[tuple[str, list[Point]]]:
    """Return each absolute `M`, `L` or `Q` command with its points. Raises `ValueError` for other data."""
    if not re.fullmatch(r"M[MLQ0-9.,\s]+", svg_path, re.ASCII):
        raise ValueError("svg_path must start with M and contain only M, L, Q and unsigned numbers")
    commands = []
    for command, arguments in re.findall(r"([MLQ])([^MLQ]*)", svg_path):
        numbers = [float(number) for number in arguments.replace(",", " ").split()]
        point_count = _POINT_COUNTS[command]
        if not numbers or len(numbers) % (2 * point_count):
            raise ValueError(f"Wrong argument count: command={command}, count={len(numbers)}")
        points = list(zip(numbers[::2], numbers[1::2], strict=True))
        # In SVG, further points repeat the command, and after `M` they are lines.
        for index in range(0, len(points), point_count):
            commands.append(
                ("L" if index and command == "M" else command, points[index : index + point_count])
            )
    return commands


def _validate_signature_path(svg_path: str) -> str:
    try:
        commands = parse_signature_path(svg_path)
    except ValueError:
        raise PydanticCustomError("signature_invalid", "Value is not path data of M, L and Q") from None
    x_values, y_values = zip(*(point for _, points in commands for point in points), strict=True)
    if max(x_values) > SIGNATURE_WIDTH or max(y_values) > SIGNATURE_HEIGHT:
        raise PydanticCustomError("signature_invalid", "A point is outside the 600x300 box")
    if max(max(x_values) - min(x_values), max(y_values) - min(y_values)) < MIN_SIGNATURE_EXTENT:
        raise PydanticCustomError("signature_too_small", "The path is a single tap")
    return svg_path


SignaturePath = Annotated[
    str, build_text_constraints(MAX_SIGNATURE_PATH_LENGTH), AfterValidator(_validate_signature_path)
]
