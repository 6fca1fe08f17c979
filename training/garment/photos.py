"""The CC0 garment photos: which ones are fitted on, and which are kept apart."""

import argparse
import csv
import random
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from training.common.paths import CACHE_DIR
from training.garment.names import read_labels

OUTLINES_DIR = CACHE_DIR / "garment" / "outlines"
UNUSED_LABELS = {"Not sure", "Other", "Skip", "Body"}
MOST_PER_LABEL = 230
# Where the teacher and the rough mask differ by more than this, one of them has taken the wrong thing.
LEAST_OVERLAP = 0.86
TOP_EDGES = read_labels("top-edges")


@dataclass(frozen=True)
class Photo:
    id: str
    path: Path
    label: str
    split: str


def parse_folders(description: str) -> argparse.Namespace:
    arguments = argparse.ArgumentParser(description=description)
    arguments.add_argument("large_set", type=Path, help="a checkout of alexeygrigorev/clothing-dataset")
    arguments.add_argument("small_set", type=Path, help="a checkout of alexeygrigorev/clothing-dataset-small")
    arguments.add_argument("ccp", type=Path, help="folder with CCP's photos/ and masks/")
    return arguments.parse_args()


def held_back_ids(folders: argparse.Namespace) -> set[str]:
    """The small set's test split, and the photos that `npm run eval` scores."""
    scored = set((Path(__file__).parent / "labels" / "held-back.txt").read_text().split())
    return scored | {path.stem for path in folders.small_set.glob("test/*/*.jpg")}


def read_index(folders: argparse.Namespace) -> list[dict[str, str]]:
    with open(folders.large_set / "images.csv") as index:
        return list(csv.DictReader(index))


def list_photos(folders: argparse.Namespace) -> list[Photo]:
    """A label-balanced training part with adults' clothes first, and the rest of the small set's validation split."""
    held_back = held_back_ids(folders)
    validation = {path.stem for path in folders.small_set.glob("validation/*/*.jpg")}
    rows = [row for row in read_index(folders) if row["label"] not in UNUSED_LABELS]
    random.Random(0).shuffle(rows)
    rows.sort(key=lambda row: row["kids"] == "True")

    chosen, taken = [], Counter()
    for row in rows:
        id, label = row["image"], row["label"]
        path = folders.large_set / "images" / f"{id}.jpg"
        split = "validation" if id in validation else "train"
        if id in held_back or not path.exists() or (split == "train" and taken[label] >= MOST_PER_LABEL):
            continue
        taken[label] += split == "train"
        chosen.append(Photo(id, path, label, split))
    return chosen


def without_hanger(alpha: np.ndarray, id: str) -> np.ndarray:
    """The teacher mostly takes a hanger for part of the garment, so what lies above the labelled edge is dropped."""
    if id not in TOP_EDGES:
        return alpha
    edge = TOP_EDGES[id]["points"]
    return cv2.fillPoly(alpha, [np.int32([[edge[0][0], -1], *edge, [edge[-1][0], -1]])], 0, cv2.LINE_AA)


def read_outline(id: str) -> np.ndarray | None:
    path = OUTLINES_DIR / f"{id}.npz"
    if not path.exists():
        return None
    with np.load(path) as outline:
        return without_hanger(outline["alpha"], id) if outline["overlap"] > LEAST_OVERLAP else None
