"""Step 3: fits the cut-out and writes engine/weights/cutout.onnx."""

from pathlib import Path

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from training.common.backbone import IMAGENET_DEVIATION, IMAGENET_MEAN, TOKEN_CHANNELS, normalise, open_network
from training.common.layers import upsample
from training.garment.cutout_network import Cutout, colour_evidence
from training.garment.fitting import export, fit, stack, tokens_of
from training.garment.samples import ALTERED_DIR, CLUTTER_DIR, DETAIL_SIZE, SAMPLES_DIR, STOCK_DIR, Sample, read_sample

STEPS, BATCH = 4400, 16
GRID = 18
# The sharpening stage costs most and is local, so it trains on a window of this many tokens a side.
WINDOW = 8
EDGE_CELL, EDGE_WEIGHT, HANGER_WEIGHT = 4, 4, 2


class Outliner:
    """Where the teacher drew no outline, the committed cut-out network does."""

    def __init__(self):
        self.session = open_network("cutout.onnx")

    def alpha_of(self, sample: Sample) -> np.ndarray:
        if sample.truth.alpha is not None:
            return sample.truth.alpha
        inputs = {"tokens": np.float32(sample.tokens[None]), "rgb": normalise(sample.picture)[None]}
        return np.uint8(255 * self.session.run(None, inputs)[0][0, 0])


def pictures_of(batch: list[Sample]) -> Tensor:
    """As `normalise` gives them, but with the channels left last in memory."""
    pictures = stack(sample.picture for sample in batch).float().flatten(2)
    mean, deviation = (
        torch.from_numpy(255 * values).repeat(DETAIL_SIZE) for values in (IMAGENET_MEAN, IMAGENET_DEVIATION)
    )
    return pictures.sub_(mean).div_(deviation).unflatten(2, (DETAIL_SIZE, 3)).permute(0, 3, 1, 2)


def alphas_of(batch: list[Sample]) -> Tensor:
    return stack(sample.truth.alpha for sample in batch)[:, None] / 255


def mask_loss(logits: Tensor, alpha: Tensor) -> Tensor:
    """The absolute error keeps a wrong label from pulling hard."""
    surprise = functional.binary_cross_entropy_with_logits(logits, alpha, reduction="none")
    return 0.5 * surprise + (logits.sigmoid() - alpha).abs()


def hangers_of(batch: list[Sample]) -> tuple[Tensor, Tensor]:
    """Their alphas, and 1 for each sample where that is known."""
    truths = [sample.truth for sample in batch]
    alphas = stack(0 * truth.alpha if truth.hanger_alpha is None else truth.hanger_alpha for truth in truths)
    known = torch.tensor([truth.hanger_alpha is not None for truth in truths])
    return alphas[:, None] / 255, known.float().view(-1, 1, 1, 1)


def corners_of_windows(coarse: Tensor, cover: Tensor) -> Tensor:
    """Windows lie on the outline and the hanger, and mostly where the tokens alone get them wrong."""
    error = (coarse.sigmoid() - cover).abs()
    interest = (cover * (1 - cover) * (0.1 + error))[:, 0] + 0.1 * error[:, 0] ** 2 + 0.15 * cover[:, 1] + 1e-5
    centres = torch.multinomial(interest.flatten(1), 1)
    corners = torch.cat([centres // GRID, centres % GRID], 1) - torch.randint(1, WINDOW - 1, (len(cover), 2))
    return corners.clamp(0, GRID - WINDOW)


def batch_loss(network: Cutout, batch: list[Sample]) -> Tensor:
    rgb, (hangers, is_known) = pictures_of(batch), hangers_of(batch)
    alphas = torch.cat([alphas_of(batch), hangers], 1)
    grid, guess, coarse = network.classify(tokens_of(batch, training=True))
    cover = functional.avg_pool2d(alphas, alphas.shape[-1] // GRID)
    corners = corners_of_windows(coarse.detach(), cover)

    def windows(maps: Tensor) -> Tensor:
        cell = maps.shape[-1] // GRID
        side = WINDOW * cell
        cut = [one[:, top : top + side, left : left + side] for one, (top, left) in zip(maps, corners * cell)]
        return torch.stack(cut).contiguous(memory_format=torch.channels_last)

    logits = network.sharpen(*map(windows, (grid, coarse, rgb, colour_evidence(rgb, coarse.detach()))))
    truth = windows(alphas)
    is_edge = functional.avg_pool2d(truth.round().contiguous(), EDGE_CELL).frac().ceil().amax(1, keepdim=True)
    weights = torch.cat([torch.ones_like(is_known), HANGER_WEIGHT * is_known], 1)
    fine = mask_loss(logits, truth) * (1 + EDGE_WEIGHT * upsample(is_edge, truth))
    rough = 0.5 * (weights * mask_loss(coarse, cover)).mean() + 0.1 * mask_loss(guess, cover[:, :1]).mean()
    return (weights * fine).mean() + rough


@torch.no_grad()
def overlap(network: Cutout, sample: Sample) -> float:
    found = network(tokens_of([sample], training=False), pictures_of([sample]))[:, :1] > 0.5
    wanted = alphas_of([sample]) > 0.5
    return float(((found & wanted).sum() + 1) / ((found | wanted).sum() + 1))


def list_samples() -> tuple[list[Path], list[Path]]:
    """For training and for validation. They are read as they are needed, since together they take 10 GB."""
    training, validation = [], []
    for folder in (SAMPLES_DIR, STOCK_DIR, CLUTTER_DIR, ALTERED_DIR):
        for path in sorted(folder.glob("*.pickle")):
            sample = read_sample(path)
            if sample.truth.alpha is not None and (not sample.validation or sample.truth.scene == "garment"):
                (validation if sample.validation else training).append(path)
    return training, validation


def main() -> None:
    torch.manual_seed(0)
    (training, validation), network = list_samples(), Cutout()
    fit(network, training, lambda paths: batch_loss(network, list(map(read_sample, paths))), STEPS, BATCH)
    inputs = {"tokens": (1, GRID, GRID, TOKEN_CHANNELS), "rgb": (1, 3, DETAIL_SIZE, DETAIL_SIZE)}
    export(network, "cutout.onnx", inputs, ["garment"])
    overlaps = [overlap(network, read_sample(path)) for path in validation]
    print(f"overlap with the teacher on {len(overlaps)} validation views: {np.mean(overlaps):.4f}")


if __name__ == "__main__":
    main()
