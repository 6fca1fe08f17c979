"""The network that tells a garment from its backdrop, and finds its hanger."""

import torch
from torch import Tensor, nn

from training.common.backbone import TOKEN_CHANNELS
from training.common.layers import conv_block, upsample

WIDTH = 128
COLOUR_LEVELS = 14
# The garment, with what a hanger hides of it, and the hanger.
MAPS = 2


def colour_evidence(rgb: Tensor, coarse: Tensor) -> Tensor:
    """From -1 to 1: whether, in this very picture, a pixel's colour is commoner outside the garment or inside.

    This is what finds the floor in a gap that is narrower than a token.
    """
    small = rgb[..., ::2, ::2]
    red, green, blue = ((small + 2.2) * (COLOUR_LEVELS / 4.9)).clamp(0, COLOUR_LEVELS - 1).long().unbind(1)
    bins = ((red * COLOUR_LEVELS + green) * COLOUR_LEVELS + blue).flatten(1)
    chance = upsample(coarse[:, :1], small[..., ::2, ::2]).sigmoid().flatten(1)
    counted = bins.view_as(red)[:, ::2, ::2].flatten(1)

    def log_share(weights: Tensor) -> Tensor:
        counts = torch.zeros(len(rgb), COLOUR_LEVELS**3).scatter_add(1, counted, weights**4)
        return (counts / (counts.sum(1, keepdim=True) + 1) + 3e-4).log()

    return ((log_share(chance) - log_share(1 - chance)) / 4).tanh().gather(1, bins).view_as(red)[:, None]


def mixing(inputs: int) -> nn.Sequential:
    return nn.Sequential(
        conv_block(inputs, WIDTH, 1), conv_block(WIDTH, WIDTH, 7, groups=WIDTH), conv_block(WIDTH, WIDTH, 1)
    )


def mean_where(grid: Tensor, weights: Tensor) -> Tensor:
    return (grid * weights).sum((2, 3), keepdim=True) / (weights.sum((2, 3), keepdim=True) + 1)


class Cutout(nn.Module):
    """Logits for each token, then corrections at an eighth, a quarter and half of the picture's size."""

    def __init__(self):
        super().__init__()
        self.project = conv_block(TOKEN_CHANNELS, WIDTH, 1)
        self.context = nn.Linear(WIDTH, WIDTH)
        self.mix, self.compare = mixing(WIDTH), mixing(2 * WIDTH)
        self.guess, self.coarse = nn.Conv2d(WIDTH, 1, 1), nn.Conv2d(WIDTH, MAPS, 1)
        self.spread = nn.Sequential(conv_block(WIDTH, 24 * 16, 1), nn.PixelShuffle(4))
        self.read_half = conv_block(3, 7, 3, 2)
        self.read_quarter = conv_block(8, 16, 3, 2)
        self.read_eighth = conv_block(16, 24, 3, 2)
        self.eighth = conv_block(48, 32)
        self.trace = nn.Sequential(conv_block(32, 32, 7, groups=32), conv_block(32, 32))
        self.eighth_out = nn.Conv2d(32, 16, 1)
        self.quarter = nn.Sequential(conv_block(32, 24), conv_block(24, 16))
        self.quarter_out = nn.Conv2d(16, 8, 1)
        self.half_out = nn.Sequential(conv_block(16, 8), nn.Conv2d(8, MAPS, 1))

    def classify(self, tokens: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """After a first guess, each token is compared with this picture's own cloth and backdrop."""
        grid = self.project(tokens.permute(0, 3, 1, 2))
        grid = grid + self.mix(grid + self.context(grid.mean((2, 3)))[:, :, None, None])
        guess = self.guess(grid)
        chance = guess.detach().sigmoid()
        likeness = grid * (mean_where(grid, chance) - mean_where(grid, 1 - chance))
        grid = grid + self.compare(torch.cat([grid, likeness], 1))
        return grid, guess, self.coarse(grid)

    def sharpen(self, grid: Tensor, coarse: Tensor, rgb: Tensor, evidence: Tensor) -> Tensor:
        """The first channels of each stage's output correct the logits."""
        half = torch.cat([self.read_half(rgb), evidence], 1)
        quarter = self.read_quarter(half)
        eighth = self.read_eighth(quarter)
        eighth = self.eighth(torch.cat([upsample(self.spread(grid), eighth), eighth], 1))
        out = upsample(self.eighth_out(eighth + self.trace(eighth)), quarter)
        logits = upsample(coarse, quarter) + out[:, :MAPS]
        out = self.quarter_out(self.quarter(torch.cat([out, quarter], 1)))
        logits = upsample(logits + out[:, :MAPS], half)
        return logits + self.half_out(torch.cat([upsample(out, half), half], 1))

    def forward(self, tokens: Tensor, rgb: Tensor) -> Tensor:
        grid, _, coarse = self.classify(tokens)
        return self.sharpen(grid, coarse, rgb, colour_evidence(rgb, coarse)).sigmoid()
