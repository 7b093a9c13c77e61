"""Draws a name as slanted loops that pass for handwriting."""

import math
from itertools import pairwise
from random import Random

_BASELINE_Y = 195
_POINTS_PER_LETTER = 8
_SLANT = 0.3


def _get_letter_height(letter: str) -> int:
    if letter.isupper():
        return 115
    if letter in "bdfhklt":
        return 75
    return -55 if letter in "gjpqyz" else 28


def draw_signature(name: str, random: Random) -> str:
    """Return SVG path data in the 600x300 signature box, with one stroke per word of `name`."""
    letter_width = 440 / len(name)
    left_x = 60.0
    commands = []
    for word in name.split():
        points = []
        for letter in word:
            height = _get_letter_height(letter) * random.uniform(0.75, 1.2)
            loop_width = 26 if letter.isupper() else ord(letter) % 4 * 4
            for step in range(_POINTS_PER_LETTER):
                progress = step / _POINTS_PER_LETTER
                rise = height * (1 - math.cos(progress * math.tau)) / 2
                x = left_x + letter_width * progress + loop_width * math.sin(progress * math.tau)
                points.append((x + rise * _SLANT, _BASELINE_Y - rise - x / 30))
            left_x += letter_width
        left_x += letter_width
        points.append((left_x, _BASELINE_Y - 25))
        commands.append(f"M{points[0][0]:.0f} {points[0][1]:.0f}")
        commands += [
            f"Q{x:.0f} {y:.0f} {(x + next_x) / 2:.0f} {(y + next_y) / 2:.0f}"
            for (x, y), (next_x, next_y) in pairwise(points)
        ]
    return " ".join(commands)
