"""Makes up the pixels of garments in a shop's light, since the training photos show only rooms and streets."""

from pathlib import Path

import numpy as np
from numpy.random import Generator

from training.garment.names import COLORS

FLAGS = ["room", "street", "studio", "jeans", "shoes", "shiny"]
NEUTRALS = ["black", "grey", "white"]
HUES = [["red", "burgundy"], ["pink"], ["orange"], ["yellow"], ["green"], ["blue", "navy"], ["purple"]]
# How common each name is in shops, next to the others' 1.
COMMON = {"black": 3, "white": 2.2, "grey": 2, "blue": 2, "navy": 1.6, "brown": 1.5, "red": 1.3, "green": 1.2}
DENIM = ["344a6e", "2c4262", "3f5a80", "5f7fa3", "8fa9c4", "b0c4d8", "4a6078", "2f4a60", "7088a0"]
SOLES = ["white"] * 5 + ["black", "black", "beige", "brown", "grey"]
CLOTH_SHINE, SOLID_SHINE = 0.0015, 0.06

Cloth = tuple[np.ndarray, str]
"""Colours from 0 to 1, a row for each sample, and the name that they get."""
Example = tuple[np.ndarray, list[bool], int]
"""Samples as the engine takes them, the context's flags and the name's index."""


def to_color(hex: str) -> np.ndarray:
    return np.float32(list(bytes.fromhex(hex))) / 255


def read_shades(file: str) -> dict[str, list[np.ndarray]]:
    rows = [line.split() for line in (Path(__file__).parent / "labels" / file).read_text().splitlines()]
    return {name: [to_color(shade) for shade in shades] for name, *shades in rows}


SHADES = read_shades("swatches.txt")
BORDERLINE = [(shade, name) for name, shades in read_shades("borderline.txt").items() for shade in shades]


class Mill:
    def __init__(self, random: Generator, samples: int):
        self.random, self.samples = random, samples

    def choose(self, options):
        return options[self.random.integers(len(options))]

    def name(self) -> str:
        odds = np.float64([COMMON.get(name, 1) for name in SHADES])
        return self.random.choice(list(SHADES), p=odds / odds.sum())

    def shade(self, name: str) -> np.ndarray:
        """Mostly near one of the name's shades, and so between two of them."""
        first, second = self.choose(SHADES[name]), self.choose(SHADES[name])
        return first + self.random.uniform(0, 0.25) * (second - first) + self.random.normal(0, 0.005, 3)

    def covered(self, colors: np.ndarray, name: str, share: float, softness: float = 0.1) -> np.ndarray:
        """`softness` is the share of samples that fall on an edge, and mix the two colours."""
        cover = (0.5 + (share - self.random.random((self.samples, 1))) / softness).clip(0, 1)
        return colors + cover * (self.shade(name) - colors)

    def plain(self, name: str) -> Cloth:
        return np.tile(self.shade(name), (self.samples, 1)), name

    def printed(self, name: str) -> Cloth:
        colors, inks = self.plain(name)[0], self.random.integers(1, 5)
        for share in self.random.dirichlet([1] * inks) * self.random.uniform(0.03, 0.35):
            colors = self.covered(colors, self.name(), share, 0.04)
        return colors, name

    def woven(self, name: str) -> Cloth:
        """Stripes and checks are named for their colour, unless white or black covers most of the cloth."""
        colors, softness = self.plain(name)[0], self.random.uniform(0.05, 0.9)
        other = self.choose([one for one in ("white", "white", "white", "black", "grey", "navy") if one != name])
        is_faint = name in (*NEUTRALS, "navy", "beige")
        colors = self.covered(colors, other, self.random.uniform(0.15, 0.45 if is_faint else 0.56), softness)
        if self.random.random() < 0.4:
            colors = self.covered(colors, self.choose(NEUTRALS), self.random.uniform(0.05, 0.2), softness / 2)
        return colors, name

    def motley(self, _: str) -> Cloth:
        count = self.random.integers(3, 6)
        names = [self.choose(HUES[index]) for index in self.random.permutation(len(HUES))[:count]]
        colors = self.plain(names[0])[0]
        for place, name in enumerate(names[1:], 2):
            colors = self.covered(colors, name, self.random.uniform(0.8, 1.2) / place)
        return self.covered(colors, self.choose(NEUTRALS), self.random.uniform(0, 0.5)), "multicolor"

    def soled(self, colors: np.ndarray, heights: np.ndarray) -> np.ndarray:
        """A sole below, a lining above, and laces or a logo."""
        random, seen = self.random, heights + self.random.normal(0, 0.07, heights.shape)
        colors = np.where(seen < random.uniform(0.05, 0.4), self.shade(self.choose(SOLES)), colors)
        lining = (seen > random.uniform(0.6, 1)) & (random.random(heights.shape) < 0.6)
        colors = np.where(lining, self.shade(self.choose([*NEUTRALS, "beige", "brown"])), colors)
        return self.covered(colors, self.choose(["white", "white", "black"]), random.uniform(-0.1, 0.25))

    def lit(self, colors: np.ndarray, shine: float) -> np.ndarray:
        """Folds mostly darken, and a shine adds white."""
        random, each = self.random, (self.samples, 1)
        folds = random.uniform(0.01, 0.12) * (0.6 * random.normal(0, 1, each) + 0.7 - random.exponential(1, each))
        sheen = random.uniform(0, shine) * random.exponential(1, each) ** random.uniform(0.4, 2)
        light = (colors.clip(0, 1) * np.exp(folds)) ** 2.2 + sheen
        return (light ** (1 / 2.2) + random.normal(0, 0.004, colors.shape)).clip(0, 1)

    def borderline(self) -> Example:
        """Plain cloth in a shade between two names: typical shades do not tell where one name ends."""
        shade, name = self.choose(BORDERLINE)
        colors, heights = self.lit(np.tile(shade, (self.samples, 1)), CLOTH_SHINE), self.random.random(self.samples)
        return np.c_[colors, heights], [flag == "studio" for flag in FLAGS], COLORS.index(name)

    def garment(self) -> Example:
        random, heights = self.random, self.random.random((self.samples, 1))
        kind = random.choice(["cloth", "jeans", "shoes", "shiny"], p=[0.63, 0.04, 0.22, 0.11])
        makers = [self.plain] * 10 + [self.printed] * 5 + [self.motley] + [self.woven] * (5 if kind == "cloth" else 0)
        is_solid = kind in ("shoes", "shiny")
        colors, name = self.choose(makers)("black" if is_solid and random.random() < 0.15 else self.name())
        if kind == "jeans" and random.random() < 0.6:
            colors, name = np.tile(to_color(self.choose(DENIM)), (self.samples, 1)), "blue"
        if kind == "shoes":
            colors = self.soled(colors, heights)
        light = random.choice(FLAGS[:3], p=[0.12, 0.08, 0.8])
        # Rounded things turn much of themselves away from the light, and leather shines.
        colors = self.lit(colors * random.uniform(0.88, 1), SOLID_SHINE) if is_solid else self.lit(colors, CLOTH_SHINE)
        return np.c_[colors, heights], [flag in (light, kind) for flag in FLAGS], COLORS.index(name)
