"""The training loop and the export that the garment's networks share."""

from collections.abc import Callable

import numpy as np
import torch
from torch import Tensor, nn

from training.common.backbone import TOKEN_CHANNELS
from training.common.paths import THREADS, WEIGHTS_DIR
from training.garment.samples import Sample

CHANNEL_DROPOUT = 0.12
REPORT_EVERY = 200


def stack(arrays) -> Tensor:
    return torch.from_numpy(np.stack(list(arrays)))


def tokens_of(batch: list[Sample], training: bool) -> Tensor:
    tokens = stack(sample.tokens for sample in batch).float()
    if training:
        tokens *= (torch.rand(len(batch), 1, 1, TOKEN_CHANNELS) > CHANNEL_DROPOUT) / (1 - CHANNEL_DROPOUT)
    return tokens


def fit(
    network: nn.Module, samples: list[Sample], loss_of: Callable[[list[Sample]], Tensor], steps: int, batch: int
) -> None:
    torch.set_num_threads(THREADS)
    random, rate = np.random.default_rng(0), 4e-3
    order = np.concatenate([random.permutation(len(samples)) for _ in range(steps * batch // len(samples) + 1)])
    network.to(memory_format=torch.channels_last).train()
    optimiser = torch.optim.AdamW(network.parameters(), rate, weight_decay=0.05)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, rate, total_steps=steps, pct_start=0.1)
    losses = []
    for step in range(steps):
        loss = loss_of([samples[index] for index in order[step * batch : (step + 1) * batch]])
        optimiser.zero_grad()
        loss.backward()
        optimiser.step()
        schedule.step()
        losses.append(loss.item())
        if len(losses) % REPORT_EVERY == 0:
            print(f"step {step + 1} of {steps}: loss {np.mean(losses[-REPORT_EVERY:]):.4f}", flush=True)
    network.eval()


def export(network: nn.Module, name: str, inputs: dict[str, tuple[int, ...]], outputs: list[str]) -> None:
    example = tuple(torch.zeros(shape) for shape in inputs.values())
    names = {"input_names": list(inputs), "output_names": outputs}
    torch.onnx.export(network.eval(), example, WEIGHTS_DIR / name, dynamo=False, opset_version=18, **names)
