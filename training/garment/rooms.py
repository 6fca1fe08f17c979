"""The floors, walls, shadows and cameras of phone photos. Pictures are floats from 0 to 255, and alphas from 0 to 1."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator

from training.garment.samples import DETAIL_SIZE as SIZE
from training.garment.staging import blend, smooth_noise, studio, tiled

GRID = np.float32(np.mgrid[:SIZE, :SIZE][::-1].transpose(1, 2, 0)) - SIZE / 2


@dataclass
class Surfaces:
    floors: list[np.ndarray]
    rugs: list[np.ndarray]
    """Cut from garments, to stand for bedding and carpets."""


def softened(alpha: np.ndarray, sigma: float) -> np.ndarray:
    return cv2.GaussianBlur(alpha, (0, 0), sigma)


def along(random: Generator) -> np.ndarray:
    """Each pixel's distance from the middle in some direction, mostly near an axis."""
    angle = random.integers(4) * np.pi / 2 + random.normal(0, 0.08 if random.random() < 0.6 else 0.7)
    return GRID @ np.float32([np.cos(angle), np.sin(angle)])


def blotched(floor: np.ndarray, colour: np.ndarray, random: Generator) -> np.ndarray:
    """A pattern in the cloth's own colour must not grow onto its outline."""
    noise = smooth_noise(random, random.integers(8, 70))[..., 0]
    blotches = ((noise - random.uniform(0, 1.2)) * random.uniform(4, 15)).clip(0, 1)
    return blend(colour * random.uniform(0.75, 1.25) + 0.15 * (floor - floor.mean()), blotches, floor)


def lined(floor: np.ndarray, colour: np.ndarray, random: Generator) -> np.ndarray:
    """Planks, tiles, stripes or checks."""
    for _ in range(random.integers(1, 3)):
        period = random.uniform(25, 220)
        width = random.uniform(1, 4) if random.random() < 0.5 else period * random.uniform(0.05, 0.25)
        lines = (width - np.abs(along(random) % period - period / 2)).clip(0, 1)
        floor = blend(colour + 0.3 * (floor - floor.mean()), lines * random.uniform(0.5, 1), floor)
    return floor


def surface(surfaces: Surfaces, cloth: np.ndarray, random: Generator) -> np.ndarray:
    pieces = surfaces.rugs if random.random() < 0.3 else surfaces.floors
    floor, trick = tiled(pieces[random.integers(len(pieces))], random), random.random()
    colour = cloth if random.random() < 0.7 else np.float32(random.uniform(20, 220) + random.normal(0, 25, 3))
    if trick < 0.17:
        return blotched(floor, colour, random)
    if trick < 0.3:
        return lined(floor, colour, random)
    return towards(floor, floor.mean((0, 1)), cloth, random) if trick < 0.62 else floor


def towards(picture: np.ndarray, own: np.ndarray, colour: np.ndarray, random: Generator) -> np.ndarray:
    """Dyes a picture of the colour `own` nearly to `colour`, and keeps its shading."""
    wanted = own + random.uniform(0.7, 1) * (colour - own) + random.normal(0, 3, 3)
    contrast = np.clip((wanted.mean() + 25) / (own.mean() + 25), 0.3, 1.2)
    return np.float32(wanted + contrast * (picture - own))


def backdrop(surfaces: Surfaces, cloth: np.ndarray, random: Generator) -> np.ndarray:
    """`cloth` is the garment's main colour. A second surface is a door's frame, the edge of a bed, or a box."""
    if random.random() < 0.1:
        return studio(random)
    floor = surface(surfaces, cloth, random)
    if random.random() < 0.3:
        edges = [(along(random) - random.uniform(-150, 220)).clip(0, 1) for _ in range(random.integers(1, 4))]
        floor = blend(surface(surfaces, cloth, random), np.prod(edges, 0), floor)
    return floor


def shadowed(floor: np.ndarray, alpha: np.ndarray, height: float, random: Generator) -> np.ndarray:
    """Dark in the gaps and where the thing touches the floor, and cast by up to two lamps. `height` is 1 for shoes."""
    contact = softened(alpha, random.uniform(1.5, 4 + 10 * height))
    # Cloth that lies flat casts no shadow along much of its outline.
    contact *= (0.4 + 0.6 * height + 0.6 * smooth_noise(random, 6)[..., 0]).clip(0, 1) * (random.random() < 0.85)
    light = 1 - (random.uniform(0.1, 1 + 0.6 * height) * contact).clip(0, 0.93)
    for _ in range(random.integers(3)):
        shift = np.float32(np.c_[np.eye(2), random.normal([0, 5], 7 + 18 * height)])
        cast = softened(cv2.warpAffine(alpha, shift, (SIZE, SIZE)), random.uniform(1, 9))
        light *= 1 - random.uniform(0.15, 0.55 + 0.25 * height) * cast
    return floor * light[..., None]


def with_trim(cloth: np.ndarray, alpha: np.ndarray, colour: np.ndarray, random: Generator) -> np.ndarray:
    """Cuffs, a hem, a yoke or a sole in the backdrop's colour, which are still the garment."""
    reach = along(random) + 6 * smooth_noise(random, 4)[..., 0]
    reach = np.abs(reach) if random.random() < 0.5 else reach
    trim = (reach - np.quantile(reach[alpha > 0.5], random.uniform(0.75, 0.96))).clip(0, 1)
    own = np.median(cloth[(alpha > 0.5) & (trim > 0)], 0)
    return blend(towards(cloth, own, colour, random), trim, cloth)


def photographed(scene: np.ndarray, random: Generator) -> np.ndarray:
    """In bytes. The light, the lens and the noise fall on cloth and floor alike, which hides the seam between them."""
    light = np.exp(random.uniform(0.03, 0.2) * smooth_noise(random, 3) + 0.03 * random.normal(0, 1, 3))
    if random.random() < 0.2:  # The photographer's shadow, or sun through a window.
        edge = (smooth_noise(random, 4) - random.uniform(0, 1)) * random.uniform(3, 30)
        light = light * (1 + random.uniform(-0.5, 0.35) * edge.clip(0, 1))
    seen = softened(np.float32(scene * light), random.uniform(0.3, 1.1))
    seen += random.uniform(0, 3) * smooth_noise(random, SIZE // 2)
    quality = [cv2.IMWRITE_JPEG_QUALITY, int(random.integers(55, 95))]
    return cv2.imdecode(cv2.imencode(".jpg", np.uint8(seen.clip(0, 255)), quality)[1], cv2.IMREAD_COLOR)
