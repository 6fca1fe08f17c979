"""Step 5: fits the landmarks and writes engine/weights/landmarks.onnx."""

from dataclasses import dataclass

import cv2
import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from training.common.backbone import TOKEN_CHANNELS, normalise
from training.common.layers import conv_block, upsample
from training.garment.fitting import export, fit, stack, tokens_of
from training.garment.names import NECKS, POINTS, SLEEVES
from training.garment.samples import BACKBONE_SIZE, Sample, Truth, load_samples, to_backbone_size

STEPS, BATCH = 1300, 12
GRID, HEAT, WIDTH = 18, 72, 128
HEAT_SIGMA = 1.0
UNKNOWN = -100
# Torso, left sleeve and right sleeve.
PARTS = 3
SLEEVE_OUTLINE = ["shoulder", "elbowOuter", "cuffOuter", "cuffInner", "elbowInner", "armpit"]
TORSO_SIDE = ["neck", "shoulder", "armpit", "hem"]


class Landmarks(nn.Module):
    """Heat maps and parts at four times the tokens' resolution, and the kinds of sleeve and neck."""

    def __init__(self):
        super().__init__()
        maps = len(POINTS) + PARTS
        self.project = nn.Sequential(conv_block(TOKEN_CHANNELS, WIDTH, 1), nn.Dropout2d(0.1))
        self.position = nn.Parameter(torch.zeros(1, WIDTH, GRID, GRID))
        self.context = nn.Linear(WIDTH, WIDTH)
        self.mixes = nn.ModuleList(
            nn.Sequential(conv_block(WIDTH, WIDTH, 7, groups=WIDTH), conv_block(WIDTH, WIDTH, 1)) for _ in range(3)
        )
        self.coarse = nn.Conv2d(WIDTH, maps, 1)
        self.spread = nn.Sequential(conv_block(WIDTH, 24 * 16, 1), nn.PixelShuffle(4))
        self.read = conv_block(4, 8, 3, 2)
        self.fine = nn.Sequential(conv_block(32, 24), nn.Conv2d(24, maps, 1))
        self.kinds = nn.Sequential(nn.Dropout(0.2), nn.Linear(2 * WIDTH, len(SLEEVES) + len(NECKS)))

    def logits(self, tokens: Tensor, rgb: Tensor, mask: Tensor) -> tuple[Tensor, ...]:
        grid = self.project(tokens.permute(0, 3, 1, 2)) + self.position
        grid = grid + self.context(grid.mean((2, 3)))[:, :, None, None]
        for mix in self.mixes:
            grid = grid + mix(grid)
        detail = self.read(functional.interpolate(torch.cat([rgb, 2 * mask - 1], 1), 2 * HEAT, mode="bilinear"))
        maps = upsample(self.coarse(grid), detail) + self.fine(torch.cat([self.spread(grid), detail], 1))
        kinds = self.kinds(torch.cat([grid.mean((2, 3)), grid.amax((2, 3))], 1))
        return *maps.split([len(POINTS), PARTS], 1), *kinds.split([len(SLEEVES), len(NECKS)], 1)

    def forward(self, tokens: Tensor, rgb: Tensor, mask: Tensor) -> tuple[Tensor, ...]:
        heat, parts, sleeves, neck = self.logits(tokens, rgb, mask)
        return heat.flatten(2).softmax(2).view_as(heat), parts.softmax(1)[:, 1:], sleeves, neck


def to_cells(points):
    return (points + 0.5) * HEAT / BACKBONE_SIZE - 0.5


def part_map(truth: Truth) -> np.ndarray:
    """Each cell of the garment joins the nearest of the polygons that the points make."""
    cover = cv2.resize(truth.alpha, (HEAT, HEAT), interpolation=cv2.INTER_AREA) > 40
    if truth.sleeves not in ("short", "long"):
        return np.where(cover, 0, UNKNOWN)
    outlines = [[name + "Left" for name in TORSO_SIDE] + [name + "Right" for name in reversed(TORSO_SIDE)]]
    outlines += [[name + side for name in SLEEVE_OUTLINE] for side in ("Left", "Right")]
    painted = np.full((HEAT, HEAT), PARTS, np.uint8)
    for part, names in enumerate(outlines):
        corners = to_cells(truth.points[[POINTS.index(name) for name in names]])
        if np.isnan(corners).any():
            return np.full((HEAT, HEAT), UNKNOWN)
        cv2.fillPoly(painted, [np.int32(corners.round())], part)
    distances = [cv2.distanceTransform(np.uint8(painted != part), cv2.DIST_L2, 3) for part in range(PARTS)]
    return np.where(cover, np.argmin(distances, 0), UNKNOWN)


@dataclass
class Prepared:
    truth: Truth
    tokens: np.ndarray
    picture: np.ndarray
    parts: np.ndarray


def prepared(sample: Sample) -> Prepared:
    return Prepared(sample.truth, sample.tokens, to_backbone_size(sample.picture), part_map(sample.truth))


def predict(network: Landmarks, batch: list[Prepared]) -> tuple[Tensor, ...]:
    rgb = torch.from_numpy(normalise(np.stack([one.picture for one in batch])))
    return network.logits(
        tokens_of(batch, network.training), rgb, stack(one.truth.alpha for one in batch)[:, None] / 255
    )


def class_loss(logits: Tensor, names: list[str], wanted: list[str | None]) -> Tensor:
    indexes = torch.tensor([names.index(name) if name else UNKNOWN for name in wanted])
    return functional.cross_entropy(logits, indexes, reduction="sum", label_smoothing=0.05) / len(wanted)


def batch_loss(network: Landmarks, batch: list[Prepared]) -> Tensor:
    heat, parts, sleeves, neck = predict(network, batch)
    cells = to_cells(stack(one.truth.points for one in batch).float())
    known = cells[..., 0].isfinite()
    along = (-((torch.arange(HEAT) - cells[known][..., None]) ** 2) / (2 * HEAT_SIGMA**2)).softmax(-1)
    wanted = (along[:, 1, :, None] * along[:, 0, None]).flatten(1)
    return (
        functional.cross_entropy(heat[known].flatten(1), wanted)
        + functional.cross_entropy(parts, stack(one.parts for one in batch))
        + 0.4 * class_loss(sleeves, SLEEVES, [one.truth.sleeves for one in batch])
        + 0.4 * class_loss(neck, NECKS, [one.truth.neck for one in batch])
    )


@torch.no_grad()
def report(network: Landmarks, batch: list[Prepared]) -> None:
    heat, _, sleeves, neck = predict(network, batch)
    peaks = heat.flatten(2).argmax(2).numpy()
    errors = np.linalg.norm(
        np.stack([peaks % HEAT, peaks // HEAT], 2) - to_cells(np.stack([one.truth.points for one in batch])), axis=2
    )
    errors = errors[np.isfinite(errors)] / HEAT
    print(
        f"{len(batch)} validation views: median error {np.median(errors):.1%} of the frame, {np.mean(errors < 0.05):.1%} within 5%"
    )
    for kind, names, logits in (("sleeves", SLEEVES, sleeves), ("neck", NECKS, neck)):
        right = [names[row.argmax()] == name for row, one in zip(logits, batch) if (name := getattr(one.truth, kind))]
        print(f"{kind}: {sum(right)} of {len(right)}")


def main() -> None:
    torch.manual_seed(0)
    samples, network = load_samples(lambda sample: sample.truth.points is not None), Landmarks()
    training = [prepared(sample) for sample in samples if not sample.validation]
    fit(network, training, lambda batch: batch_loss(network, batch), STEPS, BATCH)
    size = (BACKBONE_SIZE, BACKBONE_SIZE)
    inputs = {"tokens": (1, GRID, GRID, TOKEN_CHANNELS), "rgb": (1, 3, *size), "mask": (1, 1, *size)}
    export(network, "landmarks.onnx", inputs, ["heat", "sleeve_shares", "sleeves", "neck"])
    report(network, [prepared(sample) for sample in samples if sample.validation])


if __name__ == "__main__":
    main()
