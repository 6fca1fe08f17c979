"""Clothing Co-Parsing photos, with their 59 labels merged into the engine's classes."""

from pathlib import Path

import numpy as np
from PIL import Image

from training.common.images import read_rgb

# In the order of `Label` in engine/src/body/types.ts.
CCP_LABELS = {
    "background": [0],
    "hair": [19],
    "skin": [41],
    "top": [5, 6, 8, 22, 23, 26, 38, 48, 49, 50, 51, 52, 54],
    "outer": [4, 10, 11, 13, 24, 55],
    "dress": [14, 35],
    "skirt": [42],
    "legwear": [25, 27, 30, 31, 40, 45, 53],
    "shoes": [7, 12, 16, 21, 28, 32, 36, 39, 43, 44, 58],
    "bag": [2, 33, 56],
    "accessory": [1, 9, 15, 18, 29, 34, 57],
    "hat": [20],
    "glasses": [17, 47],
    "belt": [3],
    "scarf": [37],
}
CLASSES = list(CCP_LABELS)
BACKGROUND, HAIR, SKIN, TOP, OUTER, DRESS, SKIRT, LEGWEAR, SHOES, BAG, ACCESSORY = range(11)
CLOTHES = (TOP, OUTER, DRESS, SKIRT, LEGWEAR)
# CCP gives a suit's jacket and its trousers or skirt one label, so the loss accepts any of the three.
SUIT = len(CLASSES)
SUIT_PARTS = [OUTER, SKIRT, LEGWEAR]
CCP_SUIT, CCP_VEST = 46, 55

LAST_TRAINING_PHOTO = 740
# Later photos are kept for evaluating the whole engine.
LAST_VALIDATION_PHOTO = 800
EMPTY_MASKS = {536}


def photos(ccp_dir: Path, split: str) -> list[Path]:
    first, last = (1, LAST_TRAINING_PHOTO) if split == "train" else (LAST_TRAINING_PHOTO + 1, LAST_VALIDATION_PHOTO)
    return [ccp_dir / "photos" / f"{number:04}.jpg" for number in range(first, last + 1) if number not in EMPTY_MASKS]


def load(photo: Path) -> tuple[np.ndarray, np.ndarray]:
    original = np.array(Image.open(photo.parent.parent / "masks" / f"{photo.stem}.png"))
    labels = np.zeros_like(original)
    for index, ids in enumerate(CCP_LABELS.values()):
        labels[np.isin(original, ids)] = index
    labels[original == CCP_SUIT] = SUIT
    if not np.isin(labels, (TOP, DRESS)).any():
        labels[original == CCP_VEST] = TOP  # With nothing under it, a vest is a top.
    return read_rgb(photo), labels
