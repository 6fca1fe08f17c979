"""Step 4: frames each photo as the engine's close look does, which is what the tags are read from."""

import pickle
from dataclasses import replace

import cv2
import numpy as np

from training.common.backbone import Backbone
from training.garment.cutout import Outliner
from training.garment.samples import DETAIL_SIZE, SAMPLES_DIR, save_sample
from training.garment.views import OUTSIDE_GREY

MARGIN = 0.07


def framed(picture: np.ndarray, alpha: np.ndarray) -> np.ndarray:
    solid = cv2.morphologyEx(np.uint8(alpha > 127), cv2.MORPH_OPEN, np.ones((3, 3)))
    box = np.float32(cv2.boundingRect(solid if solid.any() else 1 - solid)) * DETAIL_SIZE / len(alpha)
    corner, zoom = box[:2] - MARGIN * box[2:], DETAIL_SIZE / (box[2:] * (1 + 2 * MARGIN))
    matrix = np.c_[np.diag(zoom), -corner * zoom]
    return cv2.warpAffine(picture, matrix, (DETAIL_SIZE,) * 2, flags=cv2.INTER_CUBIC, borderValue=OUTSIDE_GREY)


def main() -> None:
    backbone, outliner = Backbone(), Outliner()
    for path in sorted(SAMPLES_DIR.glob("photo-*.pickle")):
        target = path.with_name(path.name.replace("photo", "close", 1))
        if not target.exists():
            photo = pickle.loads(path.read_bytes())
            picture = framed(photo.picture, outliner.alpha_of(photo))
            save_sample(backbone, target, picture, replace(photo.truth, alpha=None), photo.validation)


if __name__ == "__main__":
    main()
