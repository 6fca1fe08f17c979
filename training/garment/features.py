"""Step 2: makes every training picture and caches its features. A run that was stopped carries on."""

import argparse
import zlib
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from functools import partial
from pathlib import Path

import numpy as np
from numpy.random import Generator

from training.common.backbone import Backbone
from training.common.images import read_rgb
from training.common.paths import THREADS
from training.garment import drawings, staging, street, views
from training.garment.names import POINTS, TYPES_OF_LABEL, read_labels
from training.garment.photos import OUTLINES_DIR, Photo, list_photos, parse_folders, read_index, read_outline
from training.garment.samples import BACKBONE_SIZE, SAMPLES_DIR, Truth, save_sample, to_backbone_size
from training.garment.views import Subject
from training.parser import ccp

TURNED_SHARE = 0.25
# One outlined photo in this many is kept to validate the cut-out and the landmarks.
VALIDATION_EVERY = 16
WEARERS, EMPTY_STREETS, EMPTY_FLOORS, SHOP_PAGES, DRAWINGS = 230, 130, 70, 120, 40

Picture = tuple[np.ndarray, Truth]
Recipe = tuple[str, bool, Callable[[Generator], Picture | None]]
"""A sample's name, whether it is for validation, and how to make it."""

TAGS, LANDMARKS = read_labels("tags"), read_labels("landmarks")


def validates(id: str) -> bool:
    return zlib.crc32(id.encode()) % VALIDATION_EVERY == 0


def truth_of(id: str, label: str) -> Truth:
    tags, marks = TAGS.get(id, {}), LANDMARKS.get(id, {})
    types = [tags["type"]] if "type" in tags else TYPES_OF_LABEL.get(label, [])
    points = np.array([marks["points"].get(name, [np.nan] * 2) for name in POINTS]) if marks else None
    return Truth(
        types=types, pattern=tags.get("pattern"), points=points, sleeves=marks.get("sleeves"), neck=marks.get("neck")
    )


def whole_photo(photo: Photo, turns: int) -> Picture:
    alpha = read_outline(photo.id)
    alpha = None if alpha is None else to_backbone_size(np.rot90(alpha, turns).copy())
    truth = replace(truth_of(photo.id, photo.label), alpha=alpha, points=None, turns=turns)
    return np.rot90(read_rgb(photo.path), turns).copy(), truth


def turned_photo(photo: Photo, random: Generator) -> Picture:
    return whole_photo(photo, int(random.integers(1, 4)) if random.random() < TURNED_SHARE else 0)


def view(subject: Subject, is_close: bool, floors: list[np.ndarray] | None, random: Generator) -> Picture:
    """With `floors`, the subject is put on another backdrop."""
    framed = views.reframed(replace(subject, image=views.recoloured(subject.image, random)), is_close, random)
    return views.finished(views.restaged(framed, floors, random) if floors else framed, is_close)


def page(subject: Subject, floors: list[np.ndarray], random: Generator) -> Picture:
    if subject.truth.scene == "garment":
        subject = views.restaged(views.reframed(subject, False, random), floors, random)
    image, alpha = staging.shop_page(subject.image, np.float32(subject.alpha), random)
    return views.finished(Subject(image, np.uint8(alpha.clip(0, 255)), replace(subject.truth, pattern=None)), False)


def nothing(image: np.ndarray | None) -> Picture | None:
    alpha = np.zeros((BACKBONE_SIZE, BACKBONE_SIZE), np.uint8)
    return None if image is None else (np.uint8(image.clip(0, 255)), Truth(scene="nothing", turns=None, alpha=alpha))


def garment_recipes(subjects: dict[str, Subject], floors: list[np.ndarray]) -> Iterator[Recipe]:
    for id, subject in subjects.items():
        marks, is_validation = LANDMARKS.get(id, {}), validates(id)
        yield f"view-{id}-00", is_validation, partial(view, subject, True, None)
        yield f"view-{id}-10", is_validation, partial(view, subject, True, floors)
        if not is_validation and marks.get("cut") == "upper" and (marks["checked"] or "neck" in marks):
            yield f"view-{id}-01", False, partial(view, subject, True, None)
    for id in list(subjects)[:SHOP_PAGES]:
        yield f"page-{id}", False, partial(page, subjects[id], floors)


def other_recipes(folders: argparse.Namespace, floors: list[np.ndarray]) -> Iterator[Recipe]:
    def drawn(name: str, random: Generator) -> Picture:
        subject = Subject(*getattr(drawings, name)(random), Truth(types=[name], turns=None))
        return view(subject, random.random() < 0.5, floors, random)

    def worn(index: int, random: Generator) -> Picture:
        subject = street.wearer(people[index], random)
        return page(subject, floors, random) if index % 6 == 0 else views.finished(subject, False)

    def empty(index: int, random: Generator) -> Picture | None:
        if index < EMPTY_STREETS:
            return nothing(street.empty_street(people[index], random))
        if index % 5 == 0:
            blank = np.uint8(staging.studio(random).clip(0, 255))
            return nothing(staging.shop_page(blank, blank[..., 0], random)[0] if index % 2 else blank)
        return nothing(floors[random.integers(len(floors))])

    people = ccp.photos(folders.ccp, "train")
    for index, piece in enumerate(street.pieces(folders.ccp)):
        yield f"piece-{index}", False, partial(view, piece, index % 2 == 0, floors)
    for index in range(DRAWINGS):
        for name in ("glasses", "belt", "bag"):
            yield f"{name}-{index}", False, partial(drawn, name)
    for index in range(WEARERS):
        yield f"worn-{index}", index % VALIDATION_EVERY == 0, partial(worn, index)
    for index in range(EMPTY_STREETS + EMPTY_FLOORS):
        yield f"empty-{index}", index % VALIDATION_EVERY == 0, partial(empty, index)


def read_subjects(folders: argparse.Namespace) -> tuple[dict[str, Subject], list[np.ndarray]]:
    """The outlined garments, and the bare floors beside them."""
    labels = {row["image"]: row["label"] for row in read_index(folders)}
    subjects = {
        id: Subject(read_rgb(folders.large_set / "images" / f"{id}.jpg"), alpha, truth_of(id, labels[id]))
        for id in sorted(path.stem for path in OUTLINES_DIR.glob("*.npz"))
        if (alpha := read_outline(id)) is not None
    }
    floors = [floor for one in subjects.values() if (floor := staging.bare_floor(one.image, one.alpha)) is not None]
    return subjects, floors


def recipes(folders: argparse.Namespace) -> Iterator[Recipe]:
    subjects, floors = read_subjects(folders)
    for photo in list_photos(folders):
        is_outlined_validation = photo.id in subjects and validates(photo.id)
        yield f"photo-{photo.id}", photo.split == "validation" or is_outlined_validation, partial(turned_photo, photo)
    yield from other_recipes(folders, floors)
    yield from garment_recipes(subjects, floors)


def make_samples(wanted: Iterator[Recipe], folder: Path) -> None:
    backbone = Backbone(threads=1)
    folder.mkdir(parents=True, exist_ok=True)

    def make_sample(recipe: Recipe) -> None:
        name, is_validation, make = recipe
        path = folder / f"{name}.pickle"
        if not path.exists() and (picture := make(np.random.default_rng(zlib.crc32(name.encode())))):
            save_sample(backbone, path, *picture, is_validation)

    with ThreadPoolExecutor(THREADS) as pool:
        list(pool.map(make_sample, wanted))


if __name__ == "__main__":
    make_samples(recipes(parse_folders(__doc__)), SAMPLES_DIR)
