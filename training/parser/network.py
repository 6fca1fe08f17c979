"""The person parser: classifies the backbone's tokens, then sharpens the edges with the picture itself."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.common.backbone import TOKEN_CHANNELS
from training.common.layers import conv_block, upsample
from training.parser.ccp import CLASSES

WIDTH = 128
DETAIL_WIDTH = 24


class LookAlike(nn.Module):
    """Tokens that look alike share what they know, so that one garment gets one class."""

    def __init__(self):
        super().__init__()
        self.key = nn.Linear(WIDTH, 48)
        self.sharpness = nn.Parameter(torch.tensor(10.0))
        self.merge = conv_block(2 * WIDTH, WIDTH, 1)

    def forward(self, grid: Tensor) -> Tensor:
        tokens = grid.flatten(2).transpose(1, 2)
        keys = functional.normalize(self.key(tokens), dim=2)
        shared = (self.sharpness * keys @ keys.transpose(1, 2)).softmax(2) @ tokens
        return self.merge(torch.cat([grid, shared.transpose(1, 2).reshape(grid.shape)], 1))


def neighbourhood() -> nn.Sequential:
    return nn.Sequential(conv_block(WIDTH, WIDTH, 7, groups=WIDTH), conv_block(WIDTH, WIDTH, 1))


class Parser(nn.Module):
    def __init__(self):
        super().__init__()
        classes = len(CLASSES)
        self.project = nn.Sequential(conv_block(TOKEN_CHANNELS, WIDTH, 1), nn.Dropout2d(0.1))
        self.outfit = nn.Linear(WIDTH, WIDTH)
        self.near = neighbourhood()
        self.alike = LookAlike()
        self.near_again = neighbourhood()
        self.coarse = nn.Conv2d(WIDTH, classes, 1)
        self.subdivide = nn.Sequential(conv_block(WIDTH, 4 * DETAIL_WIDTH, 1), nn.PixelShuffle(2))
        self.picture_half = conv_block(3, 16, stride=2)
        self.picture_quarter = conv_block(16, DETAIL_WIDTH, stride=2)
        self.fuse_quarter = nn.Sequential(conv_block(2 * DETAIL_WIDTH, 32), conv_block(32, 32))
        self.quarter = nn.Conv2d(32, classes + 16, 1)
        self.half_size = nn.Sequential(conv_block(32, 16), nn.Conv2d(16, classes, 1))

    def classify(self, tokens: Tensor) -> tuple[Tensor, Tensor]:
        """Returns features and logits for each token."""
        grid = self.project(tokens.permute(0, 3, 1, 2))
        grid = grid + self.near(grid + self.outfit(grid.mean((2, 3)))[:, :, None, None])
        grid = grid + self.near_again(self.alike(grid))
        return grid, self.coarse(grid)

    def sharpen(self, grid: Tensor, coarse: Tensor, rgb: Tensor) -> Tensor:
        """Returns logits at half the size of `rgb`."""
        half = self.picture_half(rgb)
        quarter = self.picture_quarter(half)
        fused = self.quarter(self.fuse_quarter(torch.cat([upsample(self.subdivide(grid), quarter), quarter], 1)))
        correction, hints = fused[:, : len(CLASSES)], fused[:, len(CLASSES) :]
        logits = upsample(correction + upsample(coarse, quarter), half)
        return logits + self.half_size(torch.cat([upsample(hints, half), half], 1))

    def forward(self, tokens: Tensor, rgb: Tensor) -> Tensor:
        return self.sharpen(*self.classify(tokens), rgb)
