"""Garments that the committed networks cut out without doubt, which are twice as many as the teacher outlined.

Put in a hard setting, their outlines are known where they can hardly be seen.
"""

import pickle
import zlib
from dataclasses import replace

import cv2
import numpy as np
from onnxruntime import InferenceSession

from training.common.backbone import normalise, open_network
from training.common.images import resize
from training.garment.cutout import Outliner
from training.garment.names import CATEGORY_OF_TYPE, POINTS, SLEEVES
from training.garment.photos import OUTLINES_DIR
from training.garment.samples import DETAIL_SIZE as SIZE
from training.garment.samples import SAMPLES_DIR, STOCK_DIR, Sample, Truth, read_sample, to_backbone_size
from training.garment.views import Subject

# One photo in this many is left for judging the cut-out by eye.
UNSEEN_EVERY = 4
# The mean width of the doubtful band along the outline, in the network's pixels. Shoes have more corners.
MOST_DOUBT, MOST_DOUBT_OF_SHOES = 2.8, 3.5
# In log odds.
SURELY_UNHUNG = 0.5
UPPER_POINTS, LOWER_POINTS = ("neck", "shoulder"), ("waistLeft", "waistRight")


def category_of(truth: Truth) -> str | None:
    return CATEGORY_OF_TYPE[truth.types[0]] if truth.types else None


def doubt_of(alpha: np.ndarray) -> float:
    chance, solid = alpha / 255, np.uint8(alpha > 127)
    return (4 * chance * (1 - chance)).sum() / (1 + (solid - cv2.erode(solid, np.ones((3, 3)))).sum())


def is_unhung(probes: InferenceSession, sample: Sample) -> bool:
    inputs = {"summary": sample.summary[None], "tokens": np.float32(sample.tokens[None])}
    unhung, hung = probes.run(["hanger"], inputs)[0][0]
    return unhung - hung > SURELY_UNHUNG


def marked(landmarks: InferenceSession, sample: Sample, truth: Truth) -> Truth:
    """With the points that a hanger holds, in the picture's pixels."""
    if truth.turns or category_of(truth) in (None, "shoes", "accessories"):
        return truth
    inputs = {
        "tokens": np.float32(sample.tokens[None]),
        "rgb": normalise(to_backbone_size(sample.picture))[None],
        "mask": np.float32(truth.alpha / 255)[None, None],
    }
    (heat,), (sleeves,) = landmarks.run(["heat", "sleeves"], inputs)
    rows, columns = np.divmod(heat.reshape(len(POINTS), -1).argmax(1), heat.shape[2])
    points = (np.c_[columns, rows] + 0.5) * SIZE / heat.shape[2] - 0.5
    is_upper = category_of(truth) != "bottoms"
    points[[not name.startswith(UPPER_POINTS if is_upper else LOWER_POINTS) for name in POINTS]] = np.nan
    return replace(truth, points=points, sleeves=SLEEVES[sleeves.argmax()] if is_upper else None)


def gather() -> None:
    outliner, probes, landmarks = Outliner(), open_network("tags.onnx"), open_network("landmarks.onnx")
    STOCK_DIR.mkdir(exist_ok=True)
    for path in sorted(SAMPLES_DIR.glob("close-*.pickle")):
        id = path.stem.removeprefix("close-")
        if zlib.crc32(id.encode()) % UNSEEN_EVERY == 0 or (OUTLINES_DIR / f"{id}.npz").exists():
            continue
        sample = read_sample(path)
        if sample.validation or not is_unhung(probes, sample):
            continue
        alpha = outliner.alpha_of(sample)
        if doubt_of(alpha) < (MOST_DOUBT_OF_SHOES if category_of(sample.truth) == "shoes" else MOST_DOUBT):
            truth = replace(sample.truth, alpha=alpha, hanger_alpha=0 * alpha)
            sample.truth = marked(landmarks, sample, truth)
            (STOCK_DIR / f"{id}.pickle").write_bytes(pickle.dumps(sample))


def read_stock() -> dict[str, Subject]:
    """Upright."""
    stock = {}
    for path in sorted(STOCK_DIR.glob("*.pickle")):
        sample = read_sample(path)
        layers = (sample.picture, resize(sample.truth.alpha, SIZE, SIZE))
        image, alpha = (np.rot90(layer, -sample.truth.turns).copy() for layer in layers)
        stock[path.stem] = Subject(image, alpha, replace(sample.truth, turns=0))
    return stock


if __name__ == "__main__":
    gather()
