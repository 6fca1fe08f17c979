"""Makes street-fashion photos stand in for what CCP lacks: dark skin, large builds, tattoos, gloves and plain walls."""

import cv2
import numpy as np
from numpy.random import Generator

from training.common.images import blend, smooth_noise
from training.parser.ccp import BACKGROUND, CLOTHES, HAIR, SKIN, SUIT
from training.parser.gloves import add_gloves


def darken_skin(image: np.ndarray, labels: np.ndarray, random: Generator) -> np.ndarray:
    warmth = np.float32([1, random.uniform(0.8, 0.95), random.uniform(0.72, 0.92)])
    darker = 255 * (image / 255) ** random.uniform(1.2, 1.7) * random.uniform(0.35, 0.75) * warmth
    return blend(blend(image, labels == SKIN, darker), labels == HAIR, image * random.uniform(0.2, 0.5))


def add_tattoos(image: np.ndarray, labels: np.ndarray, random: Generator) -> np.ndarray:
    lines = np.abs(smooth_noise(image.shape, int(random.integers(4, 9)), random)) < random.uniform(0.2, 0.6)
    inked = (labels == SKIN) & lines & (smooth_noise(image.shape, 70, random) > 0)
    inked[: image.shape[0] // 4] = False
    return blend(image, inked, image * random.uniform(0.2, 0.5) * np.float32([0.8, 1, 1.15]))


def dye(image: np.ndarray, mask: np.ndarray, colour: np.ndarray) -> np.ndarray:
    """Gives the cloth a plain colour and keeps its folds."""
    grey = image.mean(2, keepdims=True)
    contrast = min(1.5, 13 / (grey[mask].std() + 1))
    return blend(image, mask, colour + (grey - grey[mask].mean()) * contrast)


def dye_clothes(image: np.ndarray, labels: np.ndarray, random: Generator) -> np.ndarray:
    """White, black and skin-coloured clothes are the ones that get lost against walls, hair and skin."""
    palette = ([228, 228, 228], [236, 234, 228], [28, 28, 32], [214, 184, 156], random.uniform(30, 220, 3))
    for label in (*CLOTHES, SUIT):
        if (labels == label).any() and random.random() < 0.7:
            image = dye(image, labels == label, np.float32(palette[random.integers(len(palette))]))
    return image


def plain_wall(image: np.ndarray, labels: np.ndarray, random: Generator) -> np.ndarray:
    pale = random.random() < 0.75
    colour = random.uniform(195, 255) + random.normal(0, 4, 3) if pale else random.uniform(20, 235, 3)
    wall = colour + 5 * smooth_noise(image.shape, 400, random)[..., None]
    if random.random() < 0.5:
        shadow = np.roll(labels != BACKGROUND, int(random.integers(-60, 60)), axis=1).astype(np.float32)
        wall = (
            wall * (1 - random.uniform(0.1, 0.4) * cv2.GaussianBlur(shadow, (0, 0), random.uniform(3, 14)))[..., None]
        )
    return blend(image, labels == BACKGROUND, wall)


def enlarge_build(image: np.ndarray, labels: np.ndarray, random: Generator) -> tuple[np.ndarray, np.ndarray]:
    """Widens the trunk most, the legs less and the head hardly at all."""
    ys, xs = np.nonzero(labels)
    gain = random.uniform(0.15, 0.6)
    rows, columns = np.mgrid[: labels.shape[0], : labels.shape[1]].astype(np.float32)
    along = (rows - ys.min()) / (ys.max() - ys.min())
    stretch = 1 + gain * np.interp(along, [0.1, 0.22, 0.45, 0.6, 0.95], [0.2, 0.65, 1, 0.95, 0.35])
    source = np.float32(xs.mean() + (columns - xs.mean()) / stretch)
    return cv2.remap(image, source, rows, cv2.INTER_LINEAR), cv2.remap(labels, source, rows, cv2.INTER_NEAREST)


def augment(rgb: np.ndarray, labels: np.ndarray, random: Generator) -> tuple[np.ndarray, np.ndarray]:
    image = rgb.astype(np.float32)
    for chance, change in ((0.12, add_tattoos), (0.4, darken_skin), (0.3, dye_clothes), (0.45, plain_wall)):
        if random.random() < chance:
            image = change(image, labels, random).clip(0, 255).astype(np.float32)
    if random.random() < 0.45:
        image, labels = add_gloves(image, labels, random)
    if random.random() < 0.45:
        image, labels = enlarge_build(image, labels, random)
    if random.random() < 0.04:
        image = image.mean(2, keepdims=True).repeat(3, 2)
    image = 255 * (image.clip(0, 255) / 255) ** random.uniform(0.75, 1.35) * random.uniform(0.92, 1.05, 3)
    image = image.clip(0, 255).astype(np.uint8)
    return (image[:, ::-1], labels[:, ::-1]) if random.random() < 0.75 else (image, labels)
