"""Close views in the settings where a cut-out fails most: on hangers, on patterned rugs and beside hard shadows."""

import argparse
from collections.abc import Iterator
from dataclasses import dataclass, replace
from functools import partial

import cv2
import numpy as np
from numpy.random import Generator

from training.garment import staging, views
from training.garment.features import Picture, Recipe, make_samples, read_subjects, validates, view
from training.garment.photos import TOP_EDGES, parse_folders
from training.garment.samples import CLUTTER_DIR
from training.garment.samples import DETAIL_SIZE as SIZE
from training.garment.views import Subject

VIEWS_OF_HUNG, VIEWS_WITH_SLITS = 3, 2
SLIT_POINTS = ("armpit", "hem", "cuffInner")
PATTERNS_FOR_RUGS = ("patterned", "checked", "striped")
# Of the photo's area.
SPECK = 0.001


@dataclass
class Props:
    floors: list[np.ndarray]
    rugs: list[np.ndarray]
    hung: list[Subject]


def tidied(subject: Subject) -> Subject:
    """Without the teacher's specks and pinholes, which a new backdrop would make real."""
    solid = subject.alpha > 127
    for _ in range(2):
        _, parts, sizes, _ = cv2.connectedComponentsWithStats(np.uint8(solid))
        solid = ~(solid & (sizes[parts, -1] > SPECK * solid.size))
    return replace(subject, alpha=cv2.GaussianBlur(np.uint8(255 * solid), (0, 0), 0.8))


def hanging_points(subject: Subject) -> np.ndarray | None:
    return views.pair(subject.truth.points, "neck" if subject.truth.sleeves else "waist")


def wall_behind(hung: Subject, ends: np.ndarray, random: Generator) -> np.ndarray:
    """The wall and the hanger of another photo, without its garment, placed so that the hanger holds `ends`."""
    bare = np.float32(cv2.dilate(hung.alpha, np.ones((5, 5))) < 60)
    wall = np.median(hung.image[bare > 0], 0)
    image = views.recoloured(np.uint8(staging.blend(hung.image, cv2.GaussianBlur(bare, (0, 0), 0.8), wall)), random)
    span = np.linalg.norm(ends[1] - ends[0])
    matrix, _ = cv2.estimateAffinePartial2D(hanging_points(hung), ends + [0, span * random.uniform(-0.02, 0.05)])
    return np.float32(cv2.warpAffine(image, matrix, (SIZE, SIZE), borderMode=cv2.BORDER_REPLICATE))


def blotched(floor: np.ndarray, colour: np.ndarray, random: Generator) -> np.ndarray:
    """A pattern in the cloth's own colour, which must not grow onto its outline."""
    noise = staging.smooth_noise(random, random.integers(8, 60))[..., 0]
    blotches = ((noise - random.uniform(0, 1.2)) * random.uniform(4, 15)).clip(0, 1)
    return staging.blend(colour * random.uniform(0.75, 1.25) + 0.15 * (floor - floor.mean()), blotches, floor)


def floor_under(cloth: np.ndarray, props: Props, random: Generator) -> np.ndarray:
    pieces = props.rugs if random.random() < 0.45 else props.floors
    floor, colour = staging.tiled(pieces[random.integers(len(pieces))], random), np.median(cloth, 0)
    trick = random.random()
    if trick < 0.4:
        return blotched(floor, colour, random)
    if trick < 0.5:
        return blotched(floor, random.uniform(20, 220, 3), random)
    return floor + (trick < 0.75) * random.uniform(0.6, 0.9) * (colour - floor.mean((0, 1)))


def with_hard_shadow(backdrop: np.ndarray, alpha: np.ndarray, random: Generator) -> np.ndarray:
    shift = np.float32([[1, 0, random.normal(0, 18)], [0, 1, random.normal(6, 12)]])
    shadow = cv2.GaussianBlur(cv2.warpAffine(alpha, shift, (SIZE, SIZE)), (0, 0), random.uniform(1, 5))
    return backdrop * (1 - random.uniform(0.25, 0.75) * shadow)[..., None]


def cut_off(image: np.ndarray, alpha: np.ndarray, random: Generator) -> None:
    """The photo ends before the garment does."""
    turns, depth = random.integers(4), random.integers(30, 60)
    np.rot90(image, turns)[:depth], np.rot90(alpha, turns)[:depth] = views.OUTSIDE_GREY, 0


def close_view(subject: Subject, random: Generator) -> Subject:
    return views.reframed(replace(subject, image=views.recoloured(subject.image, random)), True, random)


def with_slits(subject: Subject, props: Props, random: Generator) -> Picture:
    """Narrow, dark gaps under the arms, which the teacher's outlines close."""
    framed = close_view(subject, random)
    armpits, hems, cuffs = (views.pair(framed.truth.points, name) for name in SLIT_POINTS)
    for armpit, hem, cuff in zip(armpits, hems, cuffs):
        end, width = hem + random.uniform(0.3, 0.8) * (cuff - hem), random.uniform(2, 9)
        middle = armpit + random.uniform(0.3, 0.7) * (end - armpit)
        slit = [armpit, middle - [width, 0], end, middle + [width, 0]]
        cv2.fillPoly(framed.alpha, [np.int32(slit)], 0)
    alpha = views.shaved(framed.alpha)
    floor = staging.tiled(props.floors[random.integers(len(props.floors))], random)
    shade = 1 - random.uniform(0.3, 0.9) * cv2.GaussianBlur(alpha, (0, 0), random.uniform(4, 12))
    image = staging.blend(framed.image, alpha, floor * shade[..., None])
    return views.finished(Subject(np.uint8(image), np.uint8(255 * alpha), framed.truth), True)


def cluttered(subject: Subject, props: Props, is_hung: bool, random: Generator) -> Picture:
    framed = close_view(subject, random)
    alpha, cloth = views.shaved(framed.alpha), np.float32(framed.image)
    if random.random() < 0.2:  # Black cloth is the commonest, and the easiest to mix up with hangers and shadows.
        cloth *= min(1, random.uniform(20, 50) / cloth[alpha > 0.5].mean())
    if is_hung:
        alike = [one for one in props.hung if bool(one.truth.sleeves) == bool(subject.truth.sleeves)]
        backdrop = wall_behind(alike[random.integers(len(alike))], hanging_points(framed), random)
    else:
        backdrop = floor_under(cloth[alpha > 0.5], props, random)
    if random.random() < 0.45:
        backdrop = with_hard_shadow(backdrop, alpha, random)
    light = np.exp(0.1 * staging.smooth_noise(random, 3))
    image = np.uint8((light * staging.blend(cloth, alpha, backdrop)).clip(0, 255))
    if random.random() < 0.2:
        cut_off(image, alpha, random)
    return views.finished(Subject(image, np.uint8(255 * alpha), framed.truth), True)


def recipes(folders: argparse.Namespace) -> Iterator[Recipe]:
    subjects, floors = read_subjects(folders)
    subjects = {id: tidied(subject) for id, subject in subjects.items()}
    fitted = {id: subject for id, subject in subjects.items() if not validates(id)}
    patterned = [one for one in fitted.values() if one.truth.pattern in PATTERNS_FOR_RUGS]
    rugs = [rug for one in patterned if (rug := staging.bare_floor(one.image, 255 - one.alpha)) is not None]
    hung = [one for id, one in fitted.items() if id in TOP_EDGES and hanging_points(one) is not None]
    props = Props(floors, rugs, hung)
    for id, subject in subjects.items():
        makers = [partial(cluttered, subject, props, False)]
        if id in TOP_EDGES:
            makers += [partial(view, subject, True, None)] * VIEWS_OF_HUNG
        elif hanging_points(subject) is not None:
            makers.append(partial(cluttered, subject, props, True))
        is_marked = all(views.pair(subject.truth.points, name) is not None for name in SLIT_POINTS)
        if is_marked and subject.truth.sleeves == "long":
            makers += [partial(with_slits, subject, props)] * VIEWS_WITH_SLITS
        yield from ((f"{id}-{index}", validates(id), make) for index, make in enumerate(makers))


if __name__ == "__main__":
    make_samples(recipes(parse_folders(__doc__)), CLUTTER_DIR)
