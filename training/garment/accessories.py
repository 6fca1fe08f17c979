"""Fits accessories.onnx: the style of a shoe or a hat, and the points that tell how it is turned."""

import pickle
import zlib
from pathlib import Path

import cv2
import numpy as np
import onnxruntime as ort
import torch
from numpy.random import Generator
from torch import Tensor, nn
from torch.nn import functional

from training.common.backbone import TOKEN_CHANNELS, TOKEN_SIZE, Backbone
from training.common.images import read_rgb, resize
from training.common.paths import CACHE_DIR, WEIGHTS_DIR
from training.garment.fitting import CHANNEL_DROPOUT, export, fit, stack
from training.garment.names import read_labels
from training.garment.outlines import rough_mask
from training.garment.photos import parse_folders
from training.garment.samples import BACKBONE_SIZE
from training.garment.staging import blend
from training.garment.views import OUTSIDE_GREY, recoloured

# As in engine/src/garment/perceive/accessory.ts. The corners of a hat only help the network to learn the rest.
STYLES = ["low", "flat", "boot", "pump", "slide", "strappy", "cap", "knit", "bucket", "brimmed"]
MARKS = ["toe", "throat", "counter", "top", "front", "peak", "corner"]

VIEWS_DIR = CACHE_DIR / "garment" / "accessories"
# Each view's greatest tilt in degrees, and whether it stands on a shop's pale backdrop.
VIEWS = [(0, False), (15, True), (35, False), (35, False), (60, True)]
VALIDATION_EVERY = 10
GRID = BACKBONE_SIZE // TOKEN_SIZE
HEAT_SIZE, HEAT_SIGMA, WIDTH = 2 * GRID, 1.4, 48


def close_view(image: np.ndarray, spots: np.ndarray, tilt: float, backdrop: tuple, random: Generator):
    """Frames `spots` as the engine's close look does. Returns the picture and the map into it."""
    matrix = cv2.getRotationMatrix2D((0, 0), random.uniform(-tilt, tilt), 1)
    matrix[0] *= -1 if random.random() < 0.5 else 1
    turned = spots @ matrix[:, :2].T
    size = np.ptp(turned, axis=0) + 1
    span = size * (1 + random.uniform(0.08, 0.2, 2))
    matrix[:, 2] = (span - size) / 2 - turned.min(0)
    matrix *= (BACKBONE_SIZE / span)[:, None]
    large = cv2.warpAffine(image, 2 * matrix, (2 * BACKBONE_SIZE,) * 2, borderValue=backdrop)
    return resize(large, BACKBONE_SIZE, BACKBONE_SIZE), matrix


def heat_of(points: dict[str, list], size: tuple[int, int], matrix: np.ndarray) -> np.ndarray:
    cells = np.mgrid[:HEAT_SIZE, :HEAT_SIZE][::-1].transpose(1, 2, 0) + 0.5
    heat = np.zeros((len(MARKS), HEAT_SIZE, HEAT_SIZE), np.float32)
    for name, shares in points.items():
        for share in shares:
            at = matrix @ [*np.multiply(share, size), 1] * HEAT_SIZE / BACKBONE_SIZE
            bump = np.exp(-((cells - at) ** 2).sum(-1) / (2 * HEAT_SIGMA**2))
            heat[MARKS.index(name)] = np.maximum(heat[MARKS.index(name)], bump)
    return heat


def views_of(path: Path, label: dict, backbone: Backbone, cutout: ort.InferenceSession) -> list[dict]:
    image, random = read_rgb(path), np.random.default_rng(zlib.crc32(path.stem.encode()))
    size = image.shape[1::-1]
    marked = np.multiply(sum(label["points"].values(), []), size)
    mask = rough_mask(backbone, cutout, image)
    spots = np.concatenate([np.argwhere(mask)[:, ::-1], marked])
    views = []
    for index, (tilt, in_shop) in enumerate(VIEWS):
        backdrop = (int(random.integers(215, 256)),) * 3 if in_shop else OUTSIDE_GREY
        staged = np.uint8(blend(image, cv2.GaussianBlur(np.float32(mask), (0, 0), 1), np.float32(backdrop))) if in_shop else image
        picture, matrix = close_view(staged, spots, tilt, backdrop, random)
        _, tokens = backbone(recoloured(picture, random) if index else picture)
        heat = heat_of(label["points"], size, matrix)
        views.append({"tokens": np.float16(tokens), "heat": heat, "style": STYLES.index(label["style"])})
    return views


class Marker(nn.Module):
    def __init__(self):
        super().__init__()
        self.norm = nn.BatchNorm2d(TOKEN_CHANNELS, affine=False)
        self.narrow = nn.Conv2d(TOKEN_CHANNELS, WIDTH, 1)
        self.context = nn.Conv2d(WIDTH, WIDTH, 3, padding=1)
        self.heat = nn.Sequential(nn.Conv2d(WIDTH, 4 * len(MARKS), 3, padding=1), nn.PixelShuffle(2))
        self.style = nn.Linear(TOKEN_CHANNELS, len(STYLES))
        nn.init.constant_(self.heat[0].bias, -4)
        nn.init.zeros_(self.style.weight)

    def forward(self, tokens: Tensor) -> tuple[Tensor, Tensor]:
        normed = functional.dropout2d(self.norm(tokens.permute(0, 3, 1, 2)), 2 * CHANNEL_DROPOUT, self.training)
        hidden = functional.gelu(self.narrow(normed))
        hidden = hidden + functional.gelu(self.context(hidden))
        return self.heat(hidden).sigmoid(), self.style(normed.mean((2, 3))) / 4


def batch_of(views: list[dict]) -> tuple[Tensor, Tensor, Tensor]:
    tokens, heat = (stack(view[key] for view in views).float() for key in ("tokens", "heat"))
    return tokens, heat, torch.tensor([view["style"] for view in views])


def report(network: Marker, views: list[dict]) -> None:
    tokens, heat, style = batch_of(views)
    found, styles = network(tokens)
    hits = heat.flatten(2).gather(2, found.flatten(2).argmax(2, keepdim=True))[..., 0] > np.exp(-2)
    print(f"style right: {(styles.argmax(1) == style).float().mean():.2f} of {len(views)} views")
    print(f"strongest point within 8% of the frame: {hits[heat.amax((2, 3)) > 0.5].float().mean():.2f}")


def main() -> None:
    folders, backbone, cutout = parse_folders(__doc__), Backbone(), ort.InferenceSession(WEIGHTS_DIR / "cutout.onnx")
    VIEWS_DIR.mkdir(parents=True, exist_ok=True)
    training, validation = [], []
    for index, (id, label) in enumerate(read_labels("accessories").items()):
        cached = VIEWS_DIR / f"{id}.pickle"
        if not cached.exists():
            path = next(folders.small_set.glob(f"train/*/{id}.jpg"))
            cached.write_bytes(pickle.dumps(views_of(path, label, backbone, cutout)))
        (training if index % VALIDATION_EVERY else validation).extend(pickle.loads(cached.read_bytes()))

    def loss_of(views: list[dict]) -> Tensor:
        tokens, heat, style = batch_of(views)
        found, styles = network(tokens)
        return 50 * functional.binary_cross_entropy(found, heat, 1 + 3 * heat) + functional.cross_entropy(styles, style)

    torch.manual_seed(0)
    network = Marker()
    fit(network, training, loss_of, steps=1400, batch=12)
    report(network, validation)
    export(network, "accessories.onnx", {"tokens": (1, GRID, GRID, TOKEN_CHANNELS)}, ["heat", "style"])


if __name__ == "__main__":
    main()
