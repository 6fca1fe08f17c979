"""Fits a linear probe for sunlight on a person and behind them, and writes engine/weights/daylight.onnx."""

import argparse
import json
from pathlib import Path

import numpy as np
import torch
from torch import nn

from training.common.backbone import TOKEN_CHANNELS, TOKEN_SIZE, Backbone
from training.common.images import blend, resize
from training.garment.fitting import export
from training.parser.ccp import BACKGROUND, load, photos

# In the order of `readDaylight` in engine/src/body/daylight.ts.
KINDS = ["sun", "backlight"]
# The engine's view of a person: its tokens, and its margins as shares of their height.
TOKEN_COUNT, END_MARGIN, SIDE_MARGIN = 800, 0.035, 0.06
STUDIO_EVERY = 5
RIDGE, FOLDS = 0.7, 10


def view(rgb: np.ndarray, labels: np.ndarray) -> np.ndarray:
    ys, xs = np.nonzero(labels)
    down, across = round(END_MARGIN * np.ptp(ys)), round(SIDE_MARGIN * np.ptp(ys))
    box = rgb[max(0, ys.min() - down) : ys.max() + down, max(0, xs.min() - across) : xs.max() + across]
    rows = round((TOKEN_COUNT * box.shape[0] / box.shape[1]) ** 0.5)
    return resize(box, TOKEN_SIZE * round(rows * box.shape[1] / box.shape[0]), TOKEN_SIZE * rows)


def examples(ccp_dir: Path):
    """Yields a photo's number, the backbone's summary and whether each kind holds."""
    listed = json.loads(Path(__file__).with_name("labels.json").read_text())
    backbone, random = Backbone(), np.random.default_rng(0)
    for number, photo in enumerate(photos(ccp_dir, "train")[: listed["lastPhoto"]], 1):
        rgb, labels = load(photo)
        truth = [number in listed[kind] for kind in KINDS]
        yield number, backbone(view(rgb, labels))[0], truth
        # The streets have no studio, whose bright wall must not pass for a sky.
        if not any(truth) and number % STUDIO_EVERY == 0:
            wall = np.minimum(255, random.uniform(200, 280) + random.uniform(-3, 3, 3))
            yield -number, backbone(view(blend(rgb, labels == BACKGROUND, wall).astype(np.uint8), labels))[0], truth


def ridge(summaries: np.ndarray, truths: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
    centre, spread = summaries.mean(0), summaries.std(0) * TOKEN_CHANNELS**0.5
    scaled = (summaries - centre) / spread
    duals = np.linalg.solve(scaled @ scaled.T + RIDGE * np.eye(len(scaled)), truths - truths.mean(0))
    weights = scaled.T @ duals / spread[:, None]
    return weights, truths.mean(0) - centre @ weights


def report(numbers: np.ndarray, summaries: np.ndarray, truths: np.ndarray) -> None:
    scores = np.zeros(truths.shape)
    for fold in range(FOLDS):
        held = abs(numbers) // STUDIO_EVERY % FOLDS == fold
        weights, bias = ridge(summaries[~held], truths[~held])
        scores[held] = summaries[held] @ weights + bias
    for kind, score, truth in zip(KINDS, scores.T, truths.T):
        ranked = score[truth][:, None] > score[~truth & (numbers > 0)]
        print(f"{kind}: area under the ROC curve {ranked.mean():.2f}, at most {score[numbers < 0].max():.2f} in studios")


def main() -> None:
    arguments = argparse.ArgumentParser(description=__doc__)
    arguments.add_argument("ccp", type=Path)
    numbers, summaries, truths = map(np.array, zip(*examples(arguments.parse_args().ccp)))
    report(numbers, summaries, truths)
    weights, bias = ridge(summaries, truths)
    probe = nn.Linear(TOKEN_CHANNELS, len(KINDS))
    probe.load_state_dict({"weight": torch.tensor(weights.T), "bias": torch.tensor(bias)})
    export(probe, "daylight.onnx", {"summary": (1, TOKEN_CHANNELS)}, ["scores"])


if __name__ == "__main__":
    main()
