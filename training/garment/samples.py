"""One training picture with its features and whatever is known about it, cached as a file."""

import pickle
from collections.abc import Callable
from dataclasses import dataclass, field
from pathlib import Path

import cv2
import numpy as np

from training.common.backbone import Backbone
from training.common.images import resize
from training.common.paths import CACHE_DIR

BACKBONE_SIZE = 252
DETAIL_SIZE = 504
SAMPLES_DIR = CACHE_DIR / "garment" / "samples"
STOCK_DIR = CACHE_DIR / "garment" / "stock"
CLUTTER_DIR = CACHE_DIR / "garment" / "clutter"
ALTERED_DIR = CACHE_DIR / "garment" / "altered"


@dataclass
class Truth:
    """None or empty means unknown."""

    scene: str | None = "garment"
    types: list[str] = field(default_factory=list)
    pattern: str | None = None
    turns: int | None = 0
    alpha: np.ndarray | None = None
    """Bytes, at the backbone's size."""
    points: np.ndarray | None = None
    """In the backbone's pixels; NaN where the garment has no such point."""
    sleeves: str | None = None
    neck: str | None = None
    hanger: bool | None = None
    hanger_alpha: np.ndarray | None = None
    """Like `alpha`, of whatever shows of a hanger, on the cloth or beside it."""


@dataclass
class Sample:
    truth: Truth
    validation: bool
    summary: np.ndarray
    tokens: np.ndarray
    jpeg: np.ndarray

    @property
    def picture(self) -> np.ndarray:
        return cv2.imdecode(self.jpeg, cv2.IMREAD_COLOR)


def to_backbone_size(image: np.ndarray) -> np.ndarray:
    return resize(image, BACKBONE_SIZE, BACKBONE_SIZE)


def save_sample(backbone: Backbone, path: Path, picture: np.ndarray, truth: Truth, validation: bool) -> None:
    summary, tokens = backbone(to_backbone_size(picture))
    jpeg = cv2.imencode(".jpg", resize(picture, DETAIL_SIZE, DETAIL_SIZE), [cv2.IMWRITE_JPEG_QUALITY, 92])[1]
    path.write_bytes(pickle.dumps(Sample(truth, validation, summary.copy(), tokens.astype(np.float16), jpeg)))


def read_sample(path: Path) -> Sample:
    return pickle.loads(path.read_bytes())


def load_samples(wanted: Callable[[Sample], bool], folder: Path = SAMPLES_DIR) -> list[Sample]:
    every = map(read_sample, sorted(folder.glob("*.pickle")))
    return [sample for sample in every if wanted(sample)]
