"""Fits the person parser and writes engine/weights/parser.onnx."""

import argparse
import math
from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor
from torch.nn import functional

from training.common.backbone import TOKEN_CHANNELS, TOKEN_SIZE, normalise
from training.common.paths import THREADS, WEIGHTS_DIR
from training.parser import ccp
from training.parser.features import TRAINING_SETS, VALIDATION_SET, cached
from training.parser.network import Parser
from training.parser.score import score

EPOCHS = 7
BATCH = 8
LEARNING_RATE = 5e-3
WARM_UP_STEPS = 80
CHANNEL_DROPOUT = 0.15
# The sharpening stage costs most and is local, so it trains on a window of this many tokens a side.
WINDOW = 14
SAMPLED_PIXELS = 2500
EDGE_WEIGHT = 3

Crops = dict[str, np.ndarray]


def batches(sets: list[Crops], random: Generator) -> list[tuple[Crops, np.ndarray]]:
    every = []
    for crops in sets:
        order = random.permutation(len(crops["rgb"]))
        every += [(crops, order[start : start + BATCH]) for start in range(0, len(order) - BATCH + 1, BATCH)]
    return [every[index] for index in random.permutation(len(every))]


def loss(logits: Tensor, truth: Tensor, weights: Tensor) -> Tensor:
    """Cross-entropy plus Dice, over pixels x classes."""
    log_chance = logits.log_softmax(1)
    suit = truth == ccp.SUIT
    wanted = functional.one_hot(truth, ccp.SUIT + 1)[:, : ccp.SUIT].float()
    surprise = torch.where(suit, -log_chance[:, ccp.SUIT_PARTS].logsumexp(1), -(log_chance * wanted).sum(1))
    chance = log_chance.exp() * ~suit[:, None]
    dice = (2 * (chance * wanted).sum(0) + 1) / (chance.sum(0) + wanted.sum(0) + 1)
    return (surprise * weights).sum() / weights.sum() + (1 - dice)[wanted.sum(0) > 0].mean()


def near_edges(labels: Tensor) -> Tensor:
    values = labels[:, None].float()
    return (functional.max_pool2d(values, 3, 1, 1) != -functional.max_pool2d(-values, 3, 1, 1))[:, 0]


def windows(batch: Tensor, corners: np.ndarray, cell: int) -> Tensor:
    """Cuts each item's last two axes, where a token spans `cell` entries."""
    side = WINDOW * cell
    return torch.stack(
        [item[..., top : top + side, left : left + side] for item, (top, left) in zip(batch, corners * cell)]
    )


def step_loss(parser: Parser, crops: Crops, chosen: np.ndarray, random: Generator) -> Tensor:
    tokens = torch.from_numpy(crops["tokens"][chosen]).float()
    tokens *= (torch.rand(BATCH, 1, 1, TOKEN_CHANNELS) > CHANNEL_DROPOUT) / (1 - CHANNEL_DROPOUT)
    labels = torch.from_numpy(crops["labels"][chosen])
    grid, coarse = parser.classify(tokens)
    at_tokens = labels[:, TOKEN_SIZE // 2 :: TOKEN_SIZE, TOKEN_SIZE // 2 :: TOKEN_SIZE].flatten().long()
    coarse_loss = loss(coarse.permute(0, 2, 3, 1).flatten(0, 2), at_tokens, torch.ones(len(at_tokens)))

    # Windows are pushed against the top and bottom, or heads and feet would seldom be seen.
    free = np.array(tokens.shape[1:3]) - WINDOW
    corners = random.integers([-5, 0], free + [4, 1], (BATCH, 2)).clip(0, free)
    pixels = windows(torch.from_numpy(crops["rgb"][chosen]).permute(0, 3, 1, 2), corners, TOKEN_SIZE)
    rgb = torch.from_numpy(normalise(pixels.permute(0, 2, 3, 1).numpy()))
    rgb = rgb * random.uniform(0.8, 1.2) + 0.1 * torch.randn(BATCH, 3, 1, 1)
    inputs = (windows(grid, corners, 1), windows(coarse, corners, 1), rgb)
    logits = parser.sharpen(*(part.contiguous(memory_format=torch.channels_last) for part in inputs))
    truth = windows(labels, corners, TOKEN_SIZE)
    # Each logit covers two by two pixels; a random corner of them keeps the edges unbiased.
    truth = truth[:, random.integers(2) :: 2, random.integers(2) :: 2]
    sampled = torch.randint(truth.numel(), (BATCH * SAMPLED_PIXELS,))
    weights = 1 + EDGE_WEIGHT * near_edges(truth).flatten()[sampled]
    fine_loss = loss(logits.permute(0, 2, 3, 1).flatten(0, 2)[sampled], truth.flatten()[sampled].long(), weights)
    return fine_loss + 0.7 * coarse_loss


def rate_share(step: int, steps: int) -> float:
    """A short warm-up, the full rate for a tenth of the run, then half a cosine down to nothing."""
    decayed = max(0, step / steps - 0.1) / 0.9
    return min(1, (step + 4) / WARM_UP_STEPS) * (1 + math.cos(math.pi * decayed)) / 2


def fit(sets: list[Crops]) -> Parser:
    torch.manual_seed(0)
    random = np.random.default_rng(0)
    parser = Parser().to(memory_format=torch.channels_last)
    optimiser = torch.optim.AdamW(parser.parameters(), LEARNING_RATE, weight_decay=0.08)
    steps = EPOCHS * len(batches(sets, random))
    schedule = torch.optim.lr_scheduler.LambdaLR(optimiser, lambda step: rate_share(step, steps))
    for epoch in range(EPOCHS):
        losses = []
        for crops, chosen in batches(sets, random):
            total = step_loss(parser, crops, chosen, random)
            optimiser.zero_grad()
            total.backward()
            optimiser.step()
            schedule.step()
            losses.append(total.item())
        print(f"epoch {epoch + 1} of {EPOCHS}: loss {np.mean(losses):.3f}", flush=True)
    return parser.eval()


def export(parser: Parser, target: Path) -> None:
    example = (torch.zeros(1, 4, 2, TOKEN_CHANNELS), torch.zeros(1, 3, 4 * TOKEN_SIZE, 2 * TOKEN_SIZE))
    sizes = {"tokens": {1: "rows", 2: "columns"}, "rgb": {2: "height", 3: "width"}}
    names = {"input_names": ["tokens", "rgb"], "output_names": ["logits"]}
    torch.onnx.export(parser, example, target, dynamo=False, opset_version=17, dynamic_axes=sizes, **names)


def main() -> None:
    arguments = argparse.ArgumentParser(description=__doc__)
    arguments.add_argument("ccp", type=Path, help="folder with CCP's photos/ and masks/")
    arguments.add_argument("--out", type=Path, default=WEIGHTS_DIR / "parser.onnx")
    options = arguments.parse_args()
    torch.set_num_threads(THREADS)
    export(fit([cached(crops, options.ccp) for crops in TRAINING_SETS]), options.out)
    print(score(options.out, cached(VALIDATION_SET, options.ccp)))


if __name__ == "__main__":
    main()
