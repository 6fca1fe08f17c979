"""Step 3: fits the cut-out and writes engine/weights/cutout.onnx."""

import numpy as np
import onnxruntime as ort
import torch
from torch import Tensor, nn
from torch.nn import functional

from training.common.backbone import TOKEN_CHANNELS, normalise
from training.common.layers import conv_block, upsample
from training.common.paths import THREADS, WEIGHTS_DIR
from training.garment.fitting import export, fit, stack, tokens_of
from training.garment.samples import CLUTTER_DIR, DETAIL_SIZE, Sample, load_samples

STEPS, BATCH = 3200, 8
GRID, WIDTH = 18, 128
# The sharpening stage costs most and is local, so it trains on a window of this many tokens a side.
WINDOW = 8
COLOUR_LEVELS = 14
EDGE_WEIGHT = 3


def colour_evidence(rgb: Tensor, coarse: Tensor) -> Tensor:
    """From -1 to 1: whether, in this very picture, a pixel's colour is commoner outside the garment or inside.

    This is what finds the floor in a gap that is narrower than a token.
    """
    small = functional.avg_pool2d(rgb, 2)
    red, green, blue = ((small + 2.2) * (COLOUR_LEVELS / 4.9)).clamp(0, COLOUR_LEVELS - 1).long().unbind(1)
    bins = ((red * COLOUR_LEVELS + green) * COLOUR_LEVELS + blue).flatten(1)
    chance = upsample(coarse, small).sigmoid()[:, 0, ::2, ::2].flatten(1)
    counted = bins.view_as(red)[:, ::2, ::2].flatten(1)

    def log_share(weights: Tensor) -> Tensor:
        counts = torch.zeros(len(rgb), COLOUR_LEVELS**3).scatter_add(1, counted, weights**4)
        return (counts / (counts.sum(1, keepdim=True) + 1) + 3e-4).log()

    return ((log_share(chance) - log_share(1 - chance)) / 4).tanh().gather(1, bins).view_as(red)[:, None]


class Cutout(nn.Module):
    """A logit for each token, then corrections at a quarter and at half of the picture's size."""

    def __init__(self):
        super().__init__()
        self.project = conv_block(TOKEN_CHANNELS, WIDTH, 1)
        self.context = nn.Linear(WIDTH, WIDTH)
        self.mix = nn.Sequential(conv_block(WIDTH, WIDTH, 7, groups=WIDTH), conv_block(WIDTH, WIDTH, 1))
        self.coarse = nn.Conv2d(WIDTH, 1, 1)
        self.spread = nn.Sequential(conv_block(WIDTH, 24 * 16, 1), nn.PixelShuffle(4))
        self.read_half = conv_block(3, 7, 3, 2)
        self.read_quarter = conv_block(8, 16, 3, 2)
        self.quarter = nn.Sequential(conv_block(40, 24), conv_block(24, 24, 7, groups=24), conv_block(24, 24))
        self.quarter_out = nn.Conv2d(24, 9, 1)
        self.half_out = nn.Sequential(conv_block(16, 16), nn.Conv2d(16, 1, 1))

    def classify(self, tokens: Tensor) -> tuple[Tensor, Tensor]:
        grid = self.project(tokens.permute(0, 3, 1, 2))
        grid = grid + self.mix(grid + self.context(grid.mean((2, 3)))[:, :, None, None])
        return grid, self.coarse(grid)

    def sharpen(self, grid: Tensor, coarse: Tensor, rgb: Tensor, evidence: Tensor) -> Tensor:
        half = torch.cat([self.read_half(rgb), evidence], 1)
        quarter = self.read_quarter(half)
        out = self.quarter_out(self.quarter(torch.cat([upsample(self.spread(grid), quarter), quarter], 1)))
        logits = upsample(out[:, :1] + upsample(coarse, quarter), half)
        return logits + self.half_out(torch.cat([upsample(out[:, 1:], half), half], 1))

    def forward(self, tokens: Tensor, rgb: Tensor) -> Tensor:
        grid, coarse = self.classify(tokens)
        return self.sharpen(grid, coarse, rgb, colour_evidence(rgb, coarse)).sigmoid()


class Outliner:
    """Where the teacher drew no outline, the committed cut-out network does."""

    def __init__(self):
        options = ort.SessionOptions()
        options.intra_op_num_threads = THREADS
        self.session = ort.InferenceSession(WEIGHTS_DIR / "cutout.onnx", options)

    def alpha_of(self, sample: Sample) -> np.ndarray:
        if sample.truth.alpha is not None:
            return sample.truth.alpha
        inputs = {"tokens": np.float32(sample.tokens[None]), "rgb": normalise(sample.picture)[None]}
        return np.uint8(255 * self.session.run(None, inputs)[0][0, 0])


def pictures_of(batch: list[Sample]) -> Tensor:
    return torch.from_numpy(normalise(np.stack([sample.picture for sample in batch])))


def alphas_of(batch: list[Sample]) -> Tensor:
    return stack(sample.truth.alpha for sample in batch)[:, None] / 255


def mask_loss(logits: Tensor, alpha: Tensor) -> Tensor:
    """The absolute error keeps a wrong label from pulling hard."""
    surprise = functional.binary_cross_entropy_with_logits(logits, alpha, reduction="none")
    return 0.5 * surprise + (logits.sigmoid() - alpha).abs()


def batch_loss(network: Cutout, batch: list[Sample]) -> Tensor:
    rgb, alpha = pictures_of(batch), alphas_of(batch)
    grid, coarse = network.classify(tokens_of(batch, training=True))
    cover = functional.adaptive_avg_pool2d(alpha, GRID)
    # Windows lie on the outline, and mostly where the tokens alone get it wrong.
    interest = (cover * (1 - cover) * (0.1 + (coarse.detach().sigmoid() - cover).abs()) + 1e-4).flatten(1)
    centres = torch.multinomial(interest, 1)
    corners = (torch.cat([centres // GRID, centres % GRID], 1) - torch.randint(1, WINDOW - 1, (len(batch), 2))).clamp(
        0, GRID - WINDOW
    )

    def windows(maps: Tensor) -> Tensor:
        cell = maps.shape[-1] // GRID
        side = WINDOW * cell
        cut = [one[:, top : top + side, left : left + side] for one, (top, left) in zip(maps, corners * cell)]
        return torch.stack(cut).contiguous(memory_format=torch.channels_last)

    logits = network.sharpen(*map(windows, (grid, coarse, rgb, colour_evidence(rgb, coarse.detach()))))
    truth = windows(alpha)
    near_edge = functional.max_pool2d(truth, 5, 1, 2) + functional.max_pool2d(-truth, 5, 1, 2)
    return (mask_loss(logits, truth) * (1 + EDGE_WEIGHT * near_edge)).mean() + 0.5 * mask_loss(coarse, cover).mean()


@torch.no_grad()
def overlap(network: Cutout, sample: Sample) -> float:
    found, wanted = network(tokens_of([sample], training=False), pictures_of([sample])) > 0.5, alphas_of([sample]) > 0.5
    return float(((found & wanted).sum() + 1) / ((found | wanted).sum() + 1))


def main() -> None:
    torch.manual_seed(0)
    samples, network = load_samples(lambda sample: sample.truth.alpha is not None), Cutout()
    samples += load_samples(lambda _: True, CLUTTER_DIR)
    training = [sample for sample in samples if not sample.validation]
    fit(network, training, lambda batch: batch_loss(network, batch), STEPS, BATCH)
    inputs = {"tokens": (1, GRID, GRID, TOKEN_CHANNELS), "rgb": (1, 3, DETAIL_SIZE, DETAIL_SIZE)}
    export(network, "cutout.onnx", inputs, ["garment"])
    overlaps = [overlap(network, sample) for sample in samples if sample.validation and sample.truth.scene == "garment"]
    print(f"overlap with the teacher on {len(overlaps)} validation views: {np.mean(overlaps):.4f}")


if __name__ == "__main__":
    main()
