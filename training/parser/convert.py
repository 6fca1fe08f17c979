"""Turns a clone of Clothing Co-Parsing into the layout that training reads: photos/N.jpg and masks/N.png."""

import argparse
import shutil
from pathlib import Path

import numpy as np
from PIL import Image
from scipy.io import loadmat

from training.parser.ccp import LAST_VALIDATION_PHOTO


def main() -> None:
    arguments = argparse.ArgumentParser(description=__doc__)
    arguments.add_argument("clone", type=Path)
    arguments.add_argument("target", type=Path)
    options = arguments.parse_args()
    for folder in ("photos", "masks"):
        (options.target / folder).mkdir(parents=True, exist_ok=True)
    for number in range(1, LAST_VALIDATION_PHOTO + 1):
        name = f"{number:04}"
        shutil.copyfile(options.clone / "photos" / f"{name}.jpg", options.target / "photos" / f"{name}.jpg")
        labels = loadmat(options.clone / "annotations" / "pixel-level" / f"{name}.mat")["groundtruth"]
        Image.fromarray(labels.astype(np.uint8)).save(options.target / "masks" / f"{name}.png")


if __name__ == "__main__":
    main()
