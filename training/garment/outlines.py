"""Step 1: has the teacher outline the labelled photos, and some shoes and hats."""

import cv2
import numpy as np
import onnxruntime as ort

from training.common.backbone import Backbone, normalise
from training.common.images import read_rgb, resize
from training.common.paths import WEIGHTS_DIR
from training.garment.names import read_labels
from training.garment.photos import OUTLINES_DIR, list_photos, parse_folders
from training.garment.samples import DETAIL_SIZE, to_backbone_size
from training.garment.teacher import load_teacher, outline

UNLABELLED = {"Shoes": 55, "Hat": 20}


def rough_mask(backbone: Backbone, cutout: ort.InferenceSession, image: np.ndarray) -> np.ndarray:
    """The committed network only points the garment out; the outline is the teacher's."""
    _, tokens = backbone(to_backbone_size(image))
    rgb = normalise(resize(image, DETAIL_SIZE, DETAIL_SIZE))
    (chance,) = cutout.run(None, {"tokens": tokens[None], "rgb": rgb[None]})
    return np.uint8(cv2.resize(chance[0, 0], image.shape[1::-1]) > 0.5)


def main() -> None:
    folders = parse_folders(__doc__)
    training = [photo for photo in list_photos(folders) if photo.split == "train"]
    ids = list(read_labels("landmarks"))
    for label, count in UNLABELLED.items():
        ids += [photo.id for photo in training if photo.label == label][:count]
    backbone, teacher, cutout = Backbone(), load_teacher(), ort.InferenceSession(WEIGHTS_DIR / "cutout.onnx")
    OUTLINES_DIR.mkdir(parents=True, exist_ok=True)
    for id in ids:
        if not (OUTLINES_DIR / f"{id}.npz").exists():
            image = read_rgb(folders.large_set / "images" / f"{id}.jpg")
            alpha, overlap = outline(teacher, image, rough_mask(backbone, cutout, image))
            np.savez_compressed(OUTLINES_DIR / f"{id}.npz", alpha=alpha, overlap=overlap)


if __name__ == "__main__":
    main()
