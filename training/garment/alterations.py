"""Crop tops, halters, camisoles and off-the-shoulder tops, cut from other garments since the photo sets have few."""

import argparse
from collections.abc import Iterator
from functools import partial

import cv2
import numpy as np
from numpy.random import Generator

from training.garment import staging, views
from training.garment.clutter import tidied
from training.garment.features import Picture, Recipe, make_samples, read_subjects, validates
from training.garment.hangers import curve
from training.garment.photos import TOP_EDGES, parse_folders
from training.garment.samples import ALTERED_DIR, Truth
from training.garment.stock import category_of
from training.garment.views import Subject

TORSO_POINTS = ("neck", "armpit", "hem")
FAR = 9
VIEWS_FOR_VALIDATION = 4


class Pattern:
    """Draws on a garment in its own measure: the armpits are at -1 and 1 across, and at 0 down."""

    def __init__(self, subject: Subject):
        neck, armpits, hem = (views.pair(subject.truth.points, name) for name in TORSO_POINTS)
        across = (armpits[1] - armpits[0]) / 2
        self.origin, self.axes = armpits.mean(0), np.array([across, [-across[1], across[0]]])
        self.top, self.hem = ((np.array([neck.mean(0), hem.mean(0)]) - self.origin) @ np.linalg.inv(self.axes))[:, 1]
        self.blank = np.zeros_like(subject.alpha)

    def in_pixels(self, points) -> list[np.ndarray]:
        return [np.int32(np.array(points) @ self.axes + self.origin)]

    def piece(self, right_half) -> np.ndarray:
        """From 0 to 1, with its mirror image."""
        outline = np.r_[right_half, np.array(right_half)[::-1] * [-1, 1]]
        return cv2.fillPoly(self.blank.copy(), self.in_pixels(outline), 255, cv2.LINE_AA) / 255

    def straps(self, right_one, width: float) -> np.ndarray:
        both = self.in_pixels(right_one) + self.in_pixels(np.array(right_one) * [-1, 1])
        thickness = max(3, round(width * np.linalg.norm(self.axes[0])))
        return cv2.polylines(self.blank.copy(), both, False, 255, thickness, cv2.LINE_AA) / 255


def bow(start, end, bulge) -> np.ndarray:
    return curve(np.array(start), (np.array(start) + end) / 2 + bulge, np.array(end))


def sides(pattern: Pattern, random: Generator) -> list:
    return [[random.uniform(0.82, 0.95), 0.8], [1, pattern.hem + 0.3], [0, pattern.hem + 0.3]]


def halter(pattern: Pattern, random: Generator) -> tuple[np.ndarray, np.ndarray]:
    """The cloth that is kept, and the straps that are added."""
    width, top = random.uniform(0.25, 0.5), pattern.top * random.uniform(0.55, 0.85)
    plunge = top + (random.uniform(0.05, 0.2) if random.random() < 0.5 else random.uniform(0.4, 1))
    neckline = bow([0, plunge], [width - 0.1, top], [0.03, 0.03])
    armhole = bow([width, top], [0.97, 0.1], random.uniform(-0.12, 0.04) * np.array([1, -1]))
    loop = bow([width - 0.05, top + 0.05], [0, top - random.uniform(0.1, 0.6)], [0.08, -0.1])
    return pattern.piece([*neckline, *armhole, *sides(pattern, random)]), pattern.straps(
        loop, random.uniform(0.04, 0.15)
    )


def camisole(pattern: Pattern, random: Generator) -> tuple[np.ndarray, np.ndarray]:
    peak = [random.uniform(0.5, 0.7), -random.uniform(0.15, 0.45)]
    neckline = bow([0, peak[1] + random.uniform(0, 0.55)], peak, [0, random.uniform(-0.1, 0.1)])
    armhole = bow(peak, [0.97, 0.05], [-0.03, 0.03])
    shoulder = np.add(peak, [random.uniform(-0.15, 0.12), -random.uniform(0.5, 0.9)])
    strap = [np.add(peak, [0, 0.05]), shoulder, np.add(peak, [-random.uniform(0, 0.25), 0.3])]
    return pattern.piece([*neckline, *armhole, *sides(pattern, random)]), pattern.straps(
        strap, random.uniform(0.03, 0.16)
    )


def off_shoulder(pattern: Pattern, random: Generator) -> tuple[np.ndarray, np.ndarray]:
    top = pattern.top * random.uniform(0.4, 0.65)
    edge = bow([0, top + random.uniform(0, 0.2)], [1.3, top], [0, 0.04])
    return pattern.piece([*edge, [FAR, top], [FAR, FAR], [0, FAR]]), pattern.blank / 255


def cropping(pattern: Pattern, spares_sleeves: bool, random: Generator) -> np.ndarray:
    hem = random.uniform(0.5, 1.3)
    edge = bow([0, hem + random.uniform(-0.08, 0.2)], [1.15, hem], [0, 0.03])
    beside = [[1.3, FAR], [FAR, FAR]] if spares_sleeves else [[FAR, hem]]
    return pattern.piece([*edge, *beside, [FAR, -FAR], [0, -FAR]])


def altered(subject: Subject, floors: list[np.ndarray], random: Generator) -> Picture:
    """A dress that keeps its length stays a dress, so that the neckline alone does not make a top."""
    pattern, is_sleeveless = Pattern(subject), subject.truth.sleeves == "none"
    styles = [halter, camisole, None] if is_sleeveless else [halter, camisole, off_shoulder, off_shoulder]
    style = styles[random.integers(len(styles))]
    kept, straps = style(pattern, random) if style else (1, pattern.blank / 255)
    is_dress, has_sleeves = category_of(subject.truth) == "dresses", style is off_shoulder
    is_cropped = not style or random.random() < (0.35 if has_sleeves else 0.65)
    cloth = subject.alpha / 255 * kept * (cropping(pattern, has_sleeves and not is_dress, random) if is_cropped else 1)
    colour = np.median(subject.image[cloth > 0.5], 0)
    image = np.uint8(staging.blend(subject.image, np.float32(cloth > 0.5), colour * random.uniform(0.8, 1)))
    types = ["blouse", "long_sleeve", "t_shirt"] if has_sleeves else ["tank_top"]
    if is_dress and not is_cropped:
        types = ["dress"]
    sewn = Subject(views.recoloured(image, random), np.uint8(255 * np.maximum(cloth, straps)), Truth(types=types))
    return views.finished(views.restaged(views.reframed(sewn, True, random), floors, random), True)


def recipes(folders: argparse.Namespace) -> Iterator[Recipe]:
    subjects, floors = read_subjects(folders)
    for id, subject in subjects.items():
        category = category_of(subject.truth)
        is_marked = all(views.pair(subject.truth.points, name) is not None for name in TORSO_POINTS)
        if is_marked and category in ("tops", "dresses") and id not in TOP_EDGES:
            count = VIEWS_FOR_VALIDATION if validates(id) else 3 if category == "dresses" else 1
            yield from (
                (f"altered-{id}-{index}", validates(id), partial(altered, tidied(subject), floors))
                for index in range(count)
            )


if __name__ == "__main__":
    make_samples(recipes(parse_folders(__doc__)), ALTERED_DIR)
