"""Fits the naming of colours to the output of colorSamples.ts, and writes engine/weights/colors.onnx."""

import json
import sys
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from training.common.paths import THREADS
from training.garment.fitting import export
from training.garment.names import COLORS, read_labels
from training.garment.swatches import FLAGS, Mill

STEPS, BATCH, WIDTH, RATE = 2500, 64, 48, 0.015
SAMPLES, SAMPLES_IN_TRAINING, CONTEXT, OVERVIEW = 256, 32, len(FLAGS), 8
MADE_UP_GARMENTS, MADE_UP_BORDERLINE = 20000, 14000
STREET, STUDIO, SHOES = map(FLAGS.index, ("street", "studio", "shoes"))
# All but the last name, which is multicolor.
PLAIN = len(COLORS) - 1
SECOND_NAME_WEIGHT, PHOTO_WEIGHT, MADE_UP_WEIGHT = 0.3, 0.8, 0.5
MIXING_DECAY, OVERVIEW_DECAY = 0.0003, 0.001
# Street photos lend a shop's light their real prints and folds. Many more would turn its pastels white.
STREET_AS_STUDIO = 0.12
# Björn Ottosson's matrices.
TO_CONES = torch.tensor([[0.41222, 0.53633, 0.05145], [0.21190, 0.68070, 0.10740], [0.08830, 0.28172, 0.62998]])
TO_OKLAB = torch.tensor([[0.21045, 0.79362, -0.00407], [1.97800, -2.42859, 0.45059], [0.02590, 0.78277, -0.80868]])


def linear(rgb: Tensor) -> Tensor:
    return torch.where(rgb > 0.04045, ((rgb + 0.055) / 1.055) ** 2.4, rgb / 12.92)


def oklab(light: Tensor) -> Tensor:
    return (light @ TO_CONES.T).clamp(min=1e-6) ** (1 / 3) @ TO_OKLAB.T


def layers(inputs: int, width: int, outputs: int) -> nn.Sequential:
    return nn.Sequential(nn.Linear(inputs, width), nn.SiLU(), nn.Linear(width, outputs))


def overview_of(colors: Tensor, variety: Tensor) -> Tensor:
    """The mean colour, how much hue and lightness vary, and how far the lit and the shaded parts lie from the mean."""
    relief = colors[..., :1] - colors[..., :1].mean(1, keepdim=True)
    lit, shaded = (((sharpness * relief).softmax(1) * relief).sum(1) for sharpness in (3, -3))
    return torch.cat([colors.mean(1), variety, 2 * relief.abs().mean(1), lit, shaded], 1)


class Namer(nn.Module):
    """Names each sample, and their blend as a fine pattern shows it from afar. The names then vote."""

    def __init__(self):
        super().__init__()
        self.see = nn.Linear(4, WIDTH)
        self.by_context, self.by_overview = (nn.Parameter(torch.zeros(size, WIDTH)) for size in (CONTEXT, OVERVIEW))
        self.name = nn.Sequential(nn.SiLU(), layers(WIDTH, WIDTH, PLAIN))
        self.weigh = layers(6 + CONTEXT, WIDTH // 4, 1)
        self.says = nn.Parameter(torch.tensor([2.0, 0.5, 0.0]))
        self.mix = layers(PLAIN + 1 + OVERVIEW + CONTEXT, 2 * WIDTH // 3, len(COLORS))

    def forward(self, samples: Tensor, context: Tensor) -> Tensor:
        light = linear(samples[..., :3])
        lab = oklab(torch.cat([light, light.mean(1, keepdim=True)], 1))
        hues, chroma = lab[..., 1:], lab[..., 1:].norm(dim=-1, keepdim=True)
        # Faint colours are spread out, since most doubts are between greys and their neighbours.
        colors = torch.cat([5 * (lab[..., :1] - 0.55), 3 * hues / (chroma + 0.04), 15 * chroma - 1], -1)
        variety = 30 * (hues - hues.mean(1, keepdim=True)).norm(dim=-1).mean(1, keepdim=True)
        overview = overview_of(colors, variety)
        # A sample is named in view of the whole: one grey is a fold of white cloth, or the shine on black.
        allowance = context @ self.by_context + overview @ self.by_overview
        chances = self.name(self.see(colors) + allowance[:, None]).softmax(-1)
        # Soles, highlights and the mixed colours between stripes have less say.
        height = (4 * samples[..., 3:] - 2) * context[:, None, SHOES, None]
        relief = colors[:, :-1, :1] - overview[:, None, :1]
        weights = self.weigh(torch.cat([colors[:, :-1], relief, context[:, None] + 0 * height, height], -1)).softmax(1)
        shares, blend = (weights * chances[:, :-1]).sum(1), chances[:, -1]
        discord = 3 * (1 - shares.square().sum(1, keepdim=True))
        votes = self.says[0] * (shares + 0.01).log() + self.says[1] * (blend + 0.01).log()
        logits = torch.cat([votes, 3 * self.says[2] * variety - 5], 1)
        return logits + self.mix(torch.cat([2 * shares, discord, overview, context], 1))

    def penalty(self) -> Tensor:
        mixing = sum(weights.square().sum() for weights in self.mix.parameters())
        return MIXING_DECAY * mixing + OVERVIEW_DECAY * self.by_overview.square().sum()


def make_up() -> list[Tensor]:
    mill = Mill(np.random.default_rng(0), SAMPLES_IN_TRAINING)
    makers = [mill.garment] * MADE_UP_GARMENTS + [mill.borderline] * MADE_UP_BORDERLINE
    samples, contexts, names = (torch.tensor(np.array(part)) for part in zip(*(make() for make in makers)))
    return [samples.float(), contexts.float(), names]


def varied(samples: Tensor, contexts: Tensor) -> tuple[Tensor, Tensor]:
    """A run of each photo's samples, which lie all over the garment, in a slightly different light."""
    run = (torch.randint(SAMPLES, (BATCH, 1)) + torch.arange(SAMPLES_IN_TRAINING)) % SAMPLES
    seen, flags = samples.take_along_dim(run[..., None], 1), contexts.clone()
    seen[..., :3] *= 1 + 0.05 * torch.randn(BATCH, 1, 1) + 0.012 * torch.randn(BATCH, 1, 3)
    moved = (flags[:, STREET] > 0) & (torch.rand(BATCH) < STREET_AS_STUDIO)
    flags[moved, STREET], flags[moved, STUDIO] = 0, 1
    return seen.clamp(0, 1), flags


def fit(samples: Tensor, contexts: Tensor, names: Tensor) -> Namer:
    namer, made_up = Namer(), make_up()
    optimiser = torch.optim.AdamW(namer.parameters(), RATE, weight_decay=0.05)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, RATE, total_steps=STEPS)
    for _ in range(STEPS):
        chosen, drawn = (torch.randint(len(pool), (BATCH,)) for pool in (samples, made_up[0]))
        logits = namer(*varied(samples[chosen], contexts[chosen]))
        first, second = (functional.cross_entropy(logits, names[chosen, place]) for place in (0, 1))
        cloth, flags, wanted = (part[drawn] for part in made_up)
        loss = PHOTO_WEIGHT * first.lerp(second, SECOND_NAME_WEIGHT)
        loss += MADE_UP_WEIGHT * functional.cross_entropy(namer(cloth, flags), wanted)
        optimiser.zero_grad()
        (loss + namer.penalty()).backward()
        optimiser.step()
        schedule.step()
    return namer


def main() -> None:
    torch.manual_seed(0)
    torch.set_num_threads(THREADS)
    sampled, labels = json.loads(Path(sys.argv[1]).read_text()), read_labels("colors")
    samples, contexts = (torch.tensor([sampled[id][part] for id in labels]).float() for part in ("samples", "context"))
    names = torch.tensor([[COLORS.index(label["names"][place]) for place in (0, -1)] for label in labels.values()])
    kept = torch.tensor([label["validation"] for label in labels.values()])
    namer = fit(samples[~kept], contexts[~kept], names[~kept])
    right = (namer(samples[kept], contexts[kept]).argmax(1, keepdim=True) == names[kept]).float()
    print(
        f"of {len(right)} validation garments: first name {right[:, 0].mean():.1%}, either {right.amax(1).mean():.1%}"
    )
    export(namer, "colors.onnx", {"samples": (1, SAMPLES, 4), "context": (1, CONTEXT)}, ["names"])


if __name__ == "__main__":
    main()
