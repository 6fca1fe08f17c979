"""Scores a parser's ONNX file on the validation photos."""

from pathlib import Path

import cv2
import numpy as np
import onnxruntime as ort

from training.common.backbone import normalise
from training.common.paths import THREADS
from training.parser import ccp


def overlap(confusion: np.ndarray) -> np.ndarray:
    hits = confusion.diagonal()
    return 100 * hits / (confusion.sum(0) + confusion.sum(1) - hits + 1e-9)


def score(parser: Path, crops: dict[str, np.ndarray]) -> dict[str, float]:
    """Intersection over union by class, in percent. Suits are left out."""
    options = ort.SessionOptions()
    options.intra_op_num_threads = THREADS
    session = ort.InferenceSession(parser, options)
    count = len(ccp.CLASSES)
    confusion = np.zeros((count, count))
    for tokens, rgb, truth in zip(crops["tokens"], crops["rgb"], crops["labels"]):
        (logits,) = session.run(["logits"], {"tokens": np.float32(tokens[None]), "rgb": normalise(rgb[None])})
        predicted = cv2.resize(logits[0].transpose(1, 2, 0), truth.shape[::-1]).argmax(2)
        known = truth != ccp.SUIT
        np.add.at(confusion, (truth[known], predicted[known]), 1)
    by_class = overlap(confusion)
    return {"mean": round(float(by_class.mean()), 1), **dict(zip(ccp.CLASSES, by_class.round(1).tolist()))}
