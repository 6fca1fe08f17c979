"""Fits the naming of colours to the output of colorSamples.ts, and writes engine/weights/colors.onnx."""

import json
import sys
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.common.paths import THREADS
from training.garment.fitting import export
from training.garment.names import COLORS, read_labels

STEPS, BATCH, WIDTH, RATE = 700, 96, 32, 0.02
SAMPLES, SAMPLES_IN_TRAINING, CONTEXT = 256, 48, 2
# All but the last name, which is multicolor.
PLAIN = len(COLORS) - 1
SECOND_NAME_WEIGHT, SWATCH_WEIGHT, MIXING_DECAY = 0.25, 0.4, 0.01
# Björn Ottosson's matrices.
TO_CONES = torch.tensor([[0.41222, 0.53633, 0.05145], [0.21190, 0.68070, 0.10740], [0.08830, 0.28172, 0.62998]])
TO_OKLAB = torch.tensor([[0.21045, 0.79362, -0.00407], [1.97800, -2.42859, 0.45059], [0.02590, 0.78277, -0.80868]])


def linear(rgb: Tensor) -> Tensor:
    return torch.where(rgb > 0.04045, ((rgb + 0.055) / 1.055) ** 2.4, rgb / 12.92)


def oklab(light: Tensor) -> Tensor:
    return (light @ TO_CONES.T).clamp(min=1e-6) ** (1 / 3) @ TO_OKLAB.T


class Namer(nn.Module):
    """Names each sample, and their blend as a fine pattern shows it from afar. The names then vote."""

    def __init__(self):
        super().__init__()
        self.name = nn.Sequential(
            nn.Linear(4 + CONTEXT, WIDTH), nn.SiLU(), nn.Linear(WIDTH, WIDTH), nn.SiLU(), nn.Linear(WIDTH, PLAIN)
        )
        self.says = nn.Parameter(torch.tensor([2.0, 0.5, 0.0]))
        self.mix = nn.Linear(PLAIN + 1 + CONTEXT, len(COLORS))
        nn.init.zeros_(self.mix.weight)
        nn.init.zeros_(self.mix.bias)

    def forward(self, samples: Tensor, context: Tensor) -> Tensor:
        light = linear(samples)
        lab = oklab(torch.cat([light, light.mean(1, keepdim=True)], 1))
        hues, chroma = lab[..., 1:], lab[..., 1:].norm(dim=-1, keepdim=True)
        # Faint colours are spread out, since most doubts are between greys and their neighbours.
        told = [5 * (lab[..., :1] - 0.55), 3 * hues / (chroma + 0.04), 15 * chroma - 1, context[:, None] + 0 * chroma]
        chances = self.name(torch.cat(told, -1)).softmax(-1)
        shares, blend = chances[:, :-1].mean(1), chances[:, -1]
        variety = 30 * (hues - hues.mean(1, keepdim=True)).norm(dim=-1).mean(1, keepdim=True)
        votes = self.says[0] * (shares + 0.01).log() + self.says[1] * (blend + 0.01).log()
        logits = torch.cat([votes, 3 * self.says[2] * variety - 5], 1)
        return logits + self.mix(torch.cat([2 * shares, variety, context], 1))


def read_swatches() -> tuple[Tensor, Tensor]:
    """Typical shades of each name, for the colours that few photos show."""
    rows = [line.split() for line in (Path(__file__).parent / "labels" / "swatches.txt").read_text().splitlines()]
    shades = [list(bytes.fromhex(shade)) for _, *shades in rows for shade in shades]
    return torch.tensor(shades) / 255, torch.tensor([COLORS.index(name) for name, *shades in rows for _ in shades])


def fit(samples: Tensor, contexts: Tensor, names: Tensor) -> Namer:
    namer, (swatches, swatch_names) = Namer(), read_swatches()
    optimiser = torch.optim.AdamW(namer.parameters(), RATE, weight_decay=0.05)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, RATE, total_steps=STEPS)
    for _ in range(STEPS):
        chosen, drawn = torch.randint(len(samples), (BATCH,)), torch.randint(len(swatches), (BATCH // 2,))
        exposure = 1 + 0.04 * torch.randn(BATCH, 1, 1) + 0.008 * torch.randn(BATCH, 1, 3)
        seen = samples[chosen][:, torch.randint(SAMPLES, (SAMPLES_IN_TRAINING,))] * exposure
        logits = namer(seen.clamp(0, 1), contexts[chosen])
        first, second = (functional.cross_entropy(logits, names[chosen, place]) for place in (0, 1))
        folds = 0.97 + 0.09 * torch.rand(len(drawn), 1, 1) * torch.randn(len(drawn), SAMPLES_IN_TRAINING, 1)
        cloth = (swatches[drawn][:, None] * folds + 0.008 * torch.randn(len(drawn), 1, 3)).clamp(0, 1)
        in_room = (torch.rand(len(drawn), CONTEXT) < torch.tensor([0.25, 0])).float()
        of_swatches = functional.cross_entropy(namer(cloth, in_room), swatch_names[drawn])
        loss = first.lerp(second, SECOND_NAME_WEIGHT) + SWATCH_WEIGHT * of_swatches
        optimiser.zero_grad()
        (loss + MIXING_DECAY * namer.mix.weight.square().sum()).backward()
        optimiser.step()
        schedule.step()
    return namer


def main() -> None:
    torch.manual_seed(0)
    torch.set_num_threads(THREADS)
    sampled, labels = json.loads(Path(sys.argv[1]).read_text()), read_labels("colors")
    samples = torch.tensor([sampled[id]["samples"] for id in labels]).view(-1, SAMPLES, 3) / 255
    contexts = torch.tensor([[sampled[id]["isInRoom"], sampled[id]["isJeans"]] for id in labels]).float()
    names = torch.tensor([[COLORS.index(label["names"][place]) for place in (0, -1)] for label in labels.values()])
    kept = torch.tensor([label["validation"] for label in labels.values()])
    namer = fit(samples[~kept], contexts[~kept], names[~kept])
    right = (namer(samples[kept], contexts[kept]).argmax(1, keepdim=True) == names[kept]).float()
    print(
        f"of {len(right)} validation garments: first name {right[:, 0].mean():.1%}, either {right.amax(1).mean():.1%}"
    )
    export(namer, "colors.onnx", {"samples": (1, SAMPLES, 3), "context": (1, CONTEXT)}, ["names"])


if __name__ == "__main__":
    main()
