"""Step 7: fits the first glance at a whole photo, and writes engine/weights/survey.onnx.

It sees the same samples at a fifth of the backbone's cost, and only has to say where to look closely.
"""

import pickle
import zlib
from dataclasses import replace

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from training.common.backbone import TOKEN_CHANNELS, TOKEN_SIZE, Backbone
from training.common.images import resize
from training.common.layers import conv_block, upsample
from training.garment.cutout import Outliner, alphas_of, mask_loss
from training.garment.fitting import export, fit, tokens_of
from training.garment.samples import SAMPLES_DIR, Sample, load_samples
from training.garment.tags import PROBES, Probes, fit_probes

SIZE = 112
GRID, CELLS_PER_TOKEN, WIDTH = SIZE // TOKEN_SIZE, 4, 128
CELLS = GRID * CELLS_PER_TOKEN
STEPS, BATCH = 2500, 24
GLANCES_DIR = SAMPLES_DIR.with_name("glances")
# One photo in this many is also shown turned.
TURNED_EVERY = 3


class Locator(nn.Module):
    """The logit that each cell shows garment."""

    def __init__(self):
        super().__init__()
        self.project = conv_block(TOKEN_CHANNELS, WIDTH, 1)
        self.context = nn.Linear(WIDTH, WIDTH)
        self.mix = nn.Sequential(conv_block(WIDTH, WIDTH, 5, groups=WIDTH), conv_block(WIDTH, WIDTH, 1))
        self.coarse = nn.Conv2d(WIDTH, 1, 1)
        self.fine = nn.Sequential(
            conv_block(WIDTH, 16 * CELLS_PER_TOKEN**2, 1), nn.PixelShuffle(CELLS_PER_TOKEN), nn.Conv2d(16, 1, 3, 1, 1)
        )

    def forward(self, tokens: Tensor) -> Tensor:
        grid = self.project(tokens.permute(0, 3, 1, 2))
        grid = grid + self.mix(grid + self.context(grid.mean((2, 3)))[:, :, None, None])
        fine = self.fine(grid)
        return fine + upsample(self.coarse(grid), fine)


class Survey(nn.Module):
    def __init__(self, locator: Locator, probes: Probes):
        super().__init__()
        self.locator, self.probes = locator, probes

    def forward(self, summary: Tensor, tokens: Tensor) -> tuple[Tensor, ...]:
        return self.locator(tokens).sigmoid(), *self.probes(summary, tokens)


def cache_glances() -> None:
    backbone, outliner = Backbone(), Outliner()
    GLANCES_DIR.mkdir(exist_ok=True)
    for path in sorted(SAMPLES_DIR.glob("*.pickle")):
        if path.stem.startswith("close") or (GLANCES_DIR / f"{path.stem}-0.pickle").exists():
            continue
        sample, dice = pickle.loads(path.read_bytes()), zlib.crc32(path.stem.encode())
        picture, alpha = resize(sample.picture, SIZE, SIZE), resize(outliner.alpha_of(sample), CELLS, CELLS)
        is_turned_too = path.stem.startswith("photo") and dice % TURNED_EVERY == 0
        for turns in [1 + dice // TURNED_EVERY % 3, 0] if is_turned_too else [0]:
            summary, tokens = backbone(np.rot90(picture, turns))
            all_turns = None if sample.truth.turns is None else (sample.truth.turns + turns) % 4
            truth = replace(sample.truth, alpha=np.rot90(alpha, turns).copy(), points=None, turns=all_turns)
            glance = Sample(truth, sample.validation, summary.copy(), np.float16(tokens), np.empty(0))
            (GLANCES_DIR / f"{path.stem}-{turns}.pickle").write_bytes(pickle.dumps(glance))


def main() -> None:
    torch.manual_seed(0)
    cache_glances()
    samples, locator = load_samples(lambda _: True, GLANCES_DIR), Locator()
    fit(
        locator,
        [sample for sample in samples if not sample.validation],
        lambda batch: mask_loss(locator(tokens_of(batch, training=True)), alphas_of(batch)).mean(),
        STEPS,
        BATCH,
    )
    validation = [sample for sample in samples if sample.validation]
    with torch.no_grad():
        error = functional.l1_loss(locator(tokens_of(validation, training=False)).sigmoid(), alphas_of(validation))
    print(f"mean error of a cell on {len(validation)} validation pictures: {error:.3f}")
    inputs = {"summary": (1, TOKEN_CHANNELS), "tokens": (1, GRID, GRID, TOKEN_CHANNELS)}
    export(Survey(locator, fit_probes(GLANCES_DIR)), "survey.onnx", inputs, ["garment", *PROBES])


if __name__ == "__main__":
    main()
