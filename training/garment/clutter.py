"""Close views in the settings where a cut-out fails most: on hangers, on floors of the cloth's colour and in shadows."""

import argparse
from collections.abc import Iterator
from dataclasses import replace
from functools import partial

import cv2
import numpy as np
from numpy.random import Generator

from training.garment import rooms, staging, views
from training.garment.features import Picture, Recipe, make_samples, read_subjects, validates, view
from training.garment.hangers import hanger_for
from training.garment.photos import TOP_EDGES, parse_folders
from training.garment.rooms import Surfaces
from training.garment.samples import CLUTTER_DIR, to_backbone_size
from training.garment.samples import DETAIL_SIZE as SIZE
from training.garment.stock import category_of, read_stock
from training.garment.views import Subject

VIEWS_OF_HUNG, VIEWS_ON_HANGERS = 3, 2
VIEWS_ON_FLOORS = {"shoes": 5, "accessories": 3}
SLIT_POINTS = ("armpit", "hem", "cuffInner")
# Of the photo's area.
SPECK = 0.001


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


def cut_off(image: np.ndarray, alpha: np.ndarray, random: Generator) -> None:
    """The photo ends before the garment does."""
    turns, depth = random.integers(4), random.integers(30, 60)
    np.rot90(image, turns)[:depth], np.rot90(alpha, turns)[:depth] = views.OUTSIDE_GREY, 0


def close_view(subject: Subject, random: Generator) -> Subject:
    return views.reframed(replace(subject, image=views.recoloured(subject.image, random)), True, random)


def with_slits(subject: Subject, surfaces: Surfaces, random: Generator) -> Picture:
    """Narrow, dark gaps under the arms, which the teacher's outlines close."""
    framed = close_view(subject, random)
    armpits, hems, cuffs = (views.pair(framed.truth.points, name) for name in SLIT_POINTS)
    for armpit, hem, cuff in zip(armpits, hems, cuffs):
        end, width = hem + random.uniform(0.3, 0.8) * (cuff - hem), random.uniform(2, 9)
        middle = armpit + random.uniform(0.3, 0.7) * (end - armpit)
        slit = [armpit, middle - [width, 0], end, middle + [width, 0]]
        cv2.fillPoly(framed.alpha, [np.int32(slit)], 0)
    alpha = views.shaved(framed.alpha)
    floor = staging.tiled(surfaces.floors[random.integers(len(surfaces.floors))], random)
    shade = 1 - random.uniform(0.3, 0.9) * cv2.GaussianBlur(alpha, (0, 0), random.uniform(4, 12))
    image = staging.blend(framed.image, alpha, floor * shade[..., None])
    return views.finished(Subject(np.uint8(image), np.uint8(255 * alpha), framed.truth), True)


def dyed(framed: Subject, alpha: np.ndarray, random: Generator) -> np.ndarray:
    """Black cloth is the easiest to mix up with hangers and shadows, and white cloth with walls and sheets."""
    cloth, trick = np.float32(framed.image), random.random()
    if trick < 0.17:
        return cloth * min(1, random.uniform(20, 50) / cloth[alpha > 0.5].mean())
    return np.float32(staging.whitened(cloth, alpha, random) * random.uniform(0.7, 1)) if trick < 0.27 else cloth


def on_other_floor(framed: Subject, surfaces: Surfaces, random: Generator) -> tuple[np.ndarray, np.ndarray]:
    alpha = views.shaved(framed.alpha)
    cloth = dyed(framed, alpha, random)
    floor = rooms.backdrop(surfaces, np.median(cloth[alpha > 0.5], 0), random)
    if random.random() < 0.2:
        cloth = rooms.with_trim(cloth, alpha, floor.mean((0, 1)), random)
    height = 1 if category_of(framed.truth) in VIEWS_ON_FLOORS else random.uniform(0, 0.5)
    return staging.blend(cloth, alpha, rooms.shadowed(floor, alpha, height, random)), alpha


def on_own_floor(framed: Subject, random: Generator) -> tuple[np.ndarray, np.ndarray]:
    """With its real shadows, and often dyed to the floor's colour."""
    image, alpha = np.float32(framed.image), np.float32(framed.alpha) / 255
    if random.random() < 0.5:
        return image, alpha
    own, floor = (np.median(image[part], 0) for part in (alpha > 0.5, alpha < 0.5))
    return staging.blend(rooms.towards(image, own, floor, random), alpha, image), alpha


def finished(framed: Subject, scene: np.ndarray, alpha: np.ndarray, random: Generator) -> Picture:
    image = rooms.photographed(scene, random)
    return views.finished(Subject(image, np.uint8(255 * alpha), framed.truth), True)


def laid(subject: Subject, surfaces: Surfaces, random: Generator) -> Picture:
    framed = close_view(subject, random)
    scene, alpha = on_own_floor(framed, random) if random.random() < 0.15 else on_other_floor(framed, surfaces, random)
    if random.random() < 0.15:
        cut_off(scene, alpha, random)
    return finished(framed, scene, alpha, random)


def on_drawn_hanger(subject: Subject, surfaces: Surfaces, random: Generator) -> Picture:
    framed = close_view(subject, random)
    scene, alpha = on_own_floor(framed, random) if random.random() < 0.4 else on_other_floor(framed, surfaces, random)
    hanger = hanger_for(framed.truth, alpha, np.median(scene[alpha > 0.5], 0), random)
    shown = hanger.alpha * np.maximum(1 - alpha, hanger.in_front)
    scene = staging.blend(hanger.colours, shown, rooms.shadowed(scene, shown * random.uniform(0.3, 1), 0, random))
    framed.truth = replace(framed.truth, hanger_alpha=to_backbone_size(np.uint8(255 * shown)))
    return finished(framed, scene, alpha, random)


def on_real_hanger(subject: Subject, hung: list[Subject], random: Generator) -> Picture:
    framed = close_view(subject, random)
    alpha = views.shaved(framed.alpha)
    alike = [one for one in hung if bool(one.truth.sleeves) == bool(subject.truth.sleeves)]
    wall = wall_behind(alike[random.integers(len(alike))], hanging_points(framed), random)
    scene = staging.blend(dyed(framed, alpha, random), alpha, rooms.shadowed(wall, alpha, 0.4, random))
    return finished(framed, scene, alpha, random)


def recipes(folders: argparse.Namespace) -> Iterator[Recipe]:
    outlined, floors = read_subjects(folders)
    stock = read_stock()
    subjects = {id: tidied(subject) for id, subject in (outlined | stock).items()}
    fitted = {id: subject for id, subject in subjects.items() if id in outlined and not validates(id)}
    rugs = [rug for one in fitted.values() if (rug := staging.bare_floor(one.image, 255 - one.alpha)) is not None]
    hung = [one for id, one in fitted.items() if id in TOP_EDGES and hanging_points(one) is not None]
    surfaces = Surfaces(floors, rugs)
    for id, subject in subjects.items():
        category = category_of(subject.truth)
        makers = [partial(laid, subject, surfaces)] * VIEWS_ON_FLOORS.get(category, 1)
        if id in TOP_EDGES:
            makers += [partial(view, subject, True, None)] * VIEWS_OF_HUNG
        elif hanging_points(subject) is not None and id in stock:
            makers += [partial(on_drawn_hanger, subject, surfaces)] * VIEWS_ON_HANGERS
        elif hanging_points(subject) is not None:
            makers.append(partial(on_real_hanger, subject, hung))
        is_marked = all(views.pair(subject.truth.points, name) is not None for name in SLIT_POINTS)
        if is_marked and subject.truth.sleeves == "long":
            makers.append(partial(with_slits, subject, surfaces))
        if len(makers) == 1:
            makers.append(partial(laid, subject, surfaces))
        yield from ((f"{id}-{index}", validates(id), make) for index, make in enumerate(makers))


if __name__ == "__main__":
    make_samples(recipes(parse_folders(__doc__)), CLUTTER_DIR)
