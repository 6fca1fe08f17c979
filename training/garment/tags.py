"""Step 6: fits linear probes for scene, turn, type, pattern and hanger, and writes engine/weights/tags.onnx."""

import pickle
from dataclasses import dataclass, replace
from pathlib import Path
from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from training.common.backbone import TOKEN_CHANNELS
from training.common.paths import THREADS
from training.garment.fitting import export
from training.garment.names import CATEGORY_OF_TYPE, PATTERNS, SCENES, TYPES, read_labels
from training.garment.samples import ALTERED_DIR, SAMPLES_DIR, Truth

GRID, BLOCK = 18, 384
CATEGORIES = sorted(set(CATEGORY_OF_TYPE.values()))
# The parts of a description, in order: differences down and across, the class token, and four means.
DESCRIPTION = 7 * BLOCK
CLASS_TOKEN, WITH_LAYOUT, WITH_TEXTURE = slice(2 * BLOCK, 3 * BLOCK), slice(3 * BLOCK), slice(2 * BLOCK, None)


class Probe(NamedTuple):
    answers: list
    reads: slice
    weight_decay: float


PROBES = {
    "scene": Probe(SCENES, CLASS_TOKEN, 1e-5),
    "turns": Probe([0, 1, 2, 3], WITH_LAYOUT, 4e-5),
    "type": Probe(TYPES, CLASS_TOKEN, 1.5e-5),
    "pattern": Probe(PATTERNS, WITH_TEXTURE, 2e-5),
    "hanger": Probe([False, True], WITH_LAYOUT, 1e-4),
}
STRANGERS = 150
ID_LENGTH = 36


def describe(summary: Tensor, tokens: Tensor) -> Tensor:
    """How the last block's tokens change down and across, its class token, and each block's mean around the middle."""
    ramp = torch.linspace(-1, 1, int(tokens.shape[1]))
    bell = (-(ramp**2) / 0.4).exp()
    slopes = torch.stack([(ramp * bell.sqrt())[:, None] * bell, bell[:, None] * ramp * bell.sqrt()]).flatten(1)
    layout = slopes @ tokens.flatten(1, 2)[..., -BLOCK:]
    middle = (tokens * (bell[:, None] * bell)[..., None]).sum((1, 2)).view(len(tokens), -1, BLOCK)
    return functional.normalize(torch.cat([layout, summary[:, None, -BLOCK:], middle], 1), dim=2).flatten(1)


class Probes(nn.Module):
    def __init__(self, probes: list[nn.Linear]):
        super().__init__()
        self.probes = nn.ModuleList(probes)

    def forward(self, summary: Tensor, tokens: Tensor) -> tuple[Tensor, ...]:
        description = describe(summary, tokens)
        return tuple(layer(description[:, probe.reads]) for layer, probe in zip(self.probes, PROBES.values()))


@dataclass
class Example:
    description: Tensor
    truth: Truth
    validation: bool
    is_photo: bool


def load_examples(folders: tuple[Path, ...]) -> list[Example]:
    examples, paths = [], [path for folder in folders for path in sorted(folder.glob("*.pickle"))]
    hangers = read_labels("hangers")
    # One block, since thousands of small tensors between large ones keep gigabytes from being freed.
    descriptions = torch.empty(len(paths), DESCRIPTION)
    for description, path in zip(descriptions, paths):
        sample = pickle.loads(path.read_bytes())
        summary, tokens = torch.from_numpy(sample.summary), torch.from_numpy(sample.tokens).float()
        description[:] = describe(summary[None], tokens[None])[0]
        is_photo = path.name.startswith(("photo", "close"))
        hanger = hangers.get(path.stem.split("-", 1)[1][:ID_LENGTH], {}).get("hanger") if is_photo else None
        truth = replace(sample.truth, alpha=None, points=None, hanger=hanger)
        examples.append(Example(description, truth, sample.validation, is_photo))
    return examples


def strangers() -> list[Example]:
    """Descriptions that resemble nothing, as those of pets, food and rooms resemble none of the training pictures."""
    noise = functional.normalize(torch.randn(STRANGERS, DESCRIPTION // BLOCK, BLOCK), dim=2)
    return [Example(description, Truth(scene="nothing", turns=None), False, False) for description in noise.flatten(1)]


def accepted(name: str, truth: Truth) -> list:
    return truth.types if name == "type" else [value for value in [getattr(truth, name)] if value is not None]


def table(name: str, examples: list[Example]) -> tuple[Tensor, Tensor]:
    """The descriptions, and for each which answers are right."""
    # Staged pictures are all upright, and would teach that whatever is in a studio is.
    known = [one for one in examples if accepted(name, one.truth) and (one.is_photo or name != "turns")]
    descriptions = torch.stack([example.description for example in known])
    right = torch.tensor(
        [[answer in accepted(name, example.truth) for answer in PROBES[name].answers] for example in known]
    )
    return descriptions[:, PROBES[name].reads], right


def surprise(logits: Tensor, right: Tensor) -> Tensor:
    return -logits.log_softmax(1).masked_fill(~right, -torch.inf).logsumexp(1)


def minimise(parameters, loss_of) -> None:
    optimiser = torch.optim.LBFGS(parameters, max_iter=250, line_search_fn="strong_wolfe")

    def step() -> Tensor:
        optimiser.zero_grad()
        loss = loss_of()
        loss.backward()
        return loss

    optimiser.step(step)


def fit_probe(name: str, examples: list[Example]) -> nn.Linear:
    descriptions, right = table(name, examples)
    shares = right / right.sum(1, keepdim=True)
    # Rare answers count for more, though not in full: they are rare in use too.
    weights = shares @ shares.sum(0).rsqrt()
    probe, decay = nn.Linear(descriptions.shape[1], right.shape[1]), PROBES[name].weight_decay
    minimise(
        probe.parameters(),
        lambda: (
            (surprise(probe(descriptions), right) * weights).sum() / weights.sum() + decay * probe.weight.square().sum()
        ),
    )
    return probe


def calibrate(probe: nn.Linear, validation: list[Example]) -> None:
    """Scales the type's logits so that a category's summed probability means what it says."""
    descriptions, right = table("type", validation)
    members = torch.tensor([[CATEGORY_OF_TYPE[type] == category for category in CATEGORIES] for type in TYPES]).float()
    # A label that spans categories counts for the first of its types, as the evaluation counts it.
    wanted = members[right.float().argmax(1)]
    logits, scale = probe(descriptions).detach(), torch.ones(1, requires_grad=True)
    minimise([scale], lambda: surprise(logits * scale, wanted @ members.T > 0).mean())
    with torch.no_grad():
        probe.weight *= scale
        probe.bias *= scale
        chances = probe(descriptions).softmax(1) @ members
    share = (chances.argmax(1) == wanted.argmax(1)).float().mean()
    print(f"category: {share:.1%} right at a mean confidence of {chances.amax(1).mean():.1%}")


def fit_probes(*folders: Path) -> Probes:
    torch.set_num_threads(THREADS)
    examples = load_examples(folders)
    training = [example for example in examples if not example.validation] + strangers()
    validation = [example for example in examples if example.validation]
    probes = {name: fit_probe(name, training) for name in PROBES}
    for name, probe in probes.items():
        descriptions, right = table(name, validation)
        print(f"{name}: {np.mean(right[range(len(right)), probe(descriptions).argmax(1)].numpy()):.1%} of {len(right)}")
    calibrate(probes["type"], [example for example in validation if example.is_photo])
    return Probes(list(probes.values()))


def main() -> None:
    torch.manual_seed(0)
    inputs = {"summary": (1, TOKEN_CHANNELS), "tokens": (1, GRID, GRID, TOKEN_CHANNELS)}
    export(fit_probes(SAMPLES_DIR, ALTERED_DIR), "tags.onnx", inputs, list(PROBES))


if __name__ == "__main__":
    main()
