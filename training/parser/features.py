"""Crops people out of CCP and caches their backbone features, so that training never runs the backbone."""

from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator

from training.common.backbone import TOKEN_CHANNELS, TOKEN_SIZE, Backbone
from training.common.images import resize
from training.common.paths import CACHE_DIR
from training.parser import ccp
from training.parser.augment import augment


@dataclass(frozen=True)
class CropSet:
    name: str
    split: str
    count: int
    rows: int
    columns: int
    augmented: bool = False
    partial: bool = False


TRAINING_SETS = (
    CropSet("plain", "train", 739, 44, 18),
    CropSet("augmented", "train", 739, 42, 20, augmented=True),
    CropSet("distant", "train", 320, 30, 16, augmented=True),
    CropSet("partial", "train", 480, 28, 22, augmented=True, partial=True),
)
VALIDATION_SET = CropSet("validation", "validation", 60, 44, 18)


def visible_span(random: Generator) -> tuple[float, float]:
    """The part of a person's height that a shop photo shows: the upper half, a headless torso, or the legs."""
    spans = ((0, random.uniform(0.5, 0.75)), (random.uniform(0.1, 0.17), random.uniform(0.5, 0.65)), (0.36, 1))
    return spans[random.choice(3, p=[0.5, 0.35, 0.15])]


def crop(rgb: np.ndarray, labels: np.ndarray, crops: CropSet, random: Generator) -> tuple[np.ndarray, np.ndarray]:
    person = (labels != ccp.BACKGROUND).astype(np.uint8)
    if crops.partial:
        _, top, _, height = cv2.boundingRect(person)
        first, last = visible_span(random)
        person[: int(top + first * height)] = person[int(top + last * height) :] = 0
    left, top, width, height = cv2.boundingRect(person)
    margin = random.uniform(1.02, 1.14) if crops.augmented else 1.05
    box_height = int(height * (1 if crops.partial else margin))
    box_width = int(max(width * margin, box_height * crops.columns / crops.rows))
    shift = np.float32([[1, 0, (box_width - width) // 2 - left], [0, 1, (box_height - height) // 2 - top]])
    size = crops.columns * TOKEN_SIZE, crops.rows * TOKEN_SIZE

    def cut(image: np.ndarray) -> np.ndarray:
        image = np.ascontiguousarray(image)
        return cv2.warpAffine(
            image, shift, (box_width, box_height), flags=cv2.INTER_NEAREST, borderMode=cv2.BORDER_REPLICATE
        )

    return resize(cut(rgb), *size), cv2.resize(cut(labels), size, interpolation=cv2.INTER_NEAREST_EXACT)


def cached(crops: CropSet, ccp_dir: Path) -> dict[str, np.ndarray]:
    """The set's tokens, pixels and labels, computed on the first call."""
    folder = CACHE_DIR / "parser" / crops.name
    if not (folder / "labels.npy").exists():
        folder.mkdir(parents=True, exist_ok=True)
        compute(crops, ccp_dir, folder)
    return {name: np.load(folder / f"{name}.npy", mmap_mode="r") for name in ("tokens", "rgb", "labels")}


def compute(crops: CropSet, ccp_dir: Path, folder: Path) -> None:
    backbone = Backbone()
    random = np.random.default_rng(list(crops.name.encode()))
    shape = (crops.count, crops.rows, crops.columns, TOKEN_CHANNELS)
    tokens = np.lib.format.open_memmap(folder / "tokens.npy", "w+", np.float16, shape)
    pictures, masks = [], []
    for index, photo in enumerate(random.permutation(ccp.photos(ccp_dir, crops.split))[: crops.count]):
        rgb, labels = ccp.load(photo)
        if crops.augmented:
            rgb, labels = augment(rgb, labels, random)
        rgb, labels = crop(rgb, labels, crops, random)
        tokens[index] = backbone(rgb)[1]
        pictures.append(rgb)
        masks.append(labels)
    tokens.flush()
    np.save(folder / "rgb.npy", np.stack(pictures))
    np.save(folder / "labels.npy", np.stack(masks))
    print(f"cached {crops.count} {crops.name} crops", flush=True)
