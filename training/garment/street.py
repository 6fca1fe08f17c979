"""What Clothing Co-Parsing's street photos add: people, shop-like garments, accessories and empty scenes."""

from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator
from PIL import Image

from training.common.images import read_rgb
from training.garment.samples import Truth
from training.garment.views import Subject
from training.parser import ccp

# CCP's label numbers, the types that they stand for, the fewest pixels worth cutting out, and how many to take.
PIECES = [
    ([2, 33], ["bag"], 5500, 110),
    ([17, 47], ["glasses"], 650, 45),
    ([3], ["belt"], 1100, 30),
    ([20], ["hat"], 2600, 15),
    ([37], ["other_accessory"], 6000, 25),
    ([52], ["other_accessory"], 900, 12),
    ([9, 18, 29, 57], ["other_accessory"], 550, 40),
    ([7], ["boots"], 5000, 12),
    ([21, 32], ["heels"], 2800, 12),
    ([14], ["dress"], 42000, 45),
    ([13], ["coat"], 48000, 20),
    ([4], ["blazer"], 28000, 20),
    ([24], ["jacket"], 26000, 15),
    ([11], ["cardigan"], 20000, 20),
    ([5, 54], ["blouse", "tank_top", "long_sleeve"], 19000, 40),
    ([48], ["sweater"], 24000, 20),
    ([42], ["skirt"], 20000, 25),
    ([25], ["jeans"], 26000, 12),
]
# Of a person's height: whole, from the head to the hips or knees, headless, and from the waist down.
CROPS = [
    (-0.05, 1.05),
    (-0.05, 1.05),
    (-0.05, 0.58),
    (-0.05, 0.75),
    (0.13, 0.6),
    (0.13, 0.85),
    (0.36, 1.04),
    (0.36, 0.8),
]


def pieces(ccp_dir: Path) -> list[Subject]:
    """Garments and accessories that little else covers, to be put on other backdrops."""
    found: list[list[Subject]] = [[] for _ in PIECES]
    for photo in ccp.photos(ccp_dir, "train"):
        labels = np.array(Image.open(ccp_dir / "masks" / f"{photo.stem}.png"))
        counts = np.bincount(labels.ravel(), minlength=256)
        for taken, (numbers, types, fewest, most) in zip(found, PIECES):
            if len(taken) < most and counts[numbers].max() > fewest:
                _, parts, sizes, _ = cv2.connectedComponentsWithStats(np.isin(labels, numbers).astype(np.uint8))
                main = np.isin(parts, 1 + np.flatnonzero(sizes[1:, -1] > 0.6 * sizes[1:, -1].max()))
                alpha = cv2.GaussianBlur(np.uint8(255 * main), (0, 0), 0.8)
                taken.append(Subject(read_rgb(photo), alpha, Truth(types=types, turns=None)))
    return [subject for taken in found for subject in taken]


def wearer(photo: Path, random: Generator) -> Subject:
    """A dressed person as shops crop them. The alpha is their clothes."""
    image, labels = ccp.load(photo)
    if random.random() < 0.55:
        person = cv2.GaussianBlur(np.float32(labels > 0), (0, 0), 0.8)[..., None]
        image = np.uint8(image * person + random.uniform(210, 255) * (1 - person))
    left, top, width, height = cv2.boundingRect(np.uint8(labels > 0))
    start, end = (max(0, int(top + share * height)) for share in CROPS[random.integers(len(CROPS))])
    margin = int(width * random.uniform(0.05, 0.6))
    window = np.s_[start:end, max(0, left - margin) : left + width + margin]
    clothes = np.uint8(255 * np.isin(labels, (*ccp.CLOTHES, ccp.SUIT)))
    return Subject(image[window], clothes[window], Truth(scene="person"))


def empty_street(photo: Path, random: Generator) -> np.ndarray | None:
    """A stretch of the wider strip beside the person."""
    image, labels = ccp.load(photo)
    left, _, width, _ = cv2.boundingRect(np.uint8(labels > 0))
    strip = max(image[:, :left], image[:, left + width :], key=np.size)
    height = strip.shape[1] * 4 // 3
    top = random.integers(len(strip) - height)
    return strip[top : top + height] if strip.shape[1] > 150 else None
