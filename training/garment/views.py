"""Random views of a garment whose outline is known, framed as the engine frames its two looks."""

from dataclasses import dataclass, replace

import cv2
import numpy as np
from numpy.random import Generator

from training.garment import staging
from training.garment.names import MIRRORED_POINTS, POINTS
from training.garment.samples import BACKBONE_SIZE, Truth, to_backbone_size
from training.garment.samples import DETAIL_SIZE as SIZE

OUTSIDE_GREY = (128, 128, 128)
BEND = 9


@dataclass
class Subject:
    image: np.ndarray
    alpha: np.ndarray
    truth: Truth
    """Its points are in the image's pixels."""


def pair(points: np.ndarray | None, name: str) -> np.ndarray | None:
    if points is None:
        return None
    both = points[[POINTS.index(name + "Left"), POINTS.index(name + "Right")]]
    return both if np.isfinite(both).all() else None


def framing(subject: Subject, is_close: bool, random: Generator) -> np.ndarray:
    """Close views stretch the garment's box over the frame; others leave room around it, as a photo does."""
    matrix = cv2.getRotationMatrix2D((0, 0), random.normal(0, 5 if random.random() < 0.8 else 18), 1)
    matrix[0] += random.normal(0, 0.05) * matrix[1]
    spots = np.argwhere(subject.alpha[::2, ::2] > 127)[:, ::-1] * 2 @ matrix[:, :2].T
    low, size = spots.min(0), np.ptp(spots, axis=0) + 1
    if is_close:
        span = size * (1 + random.uniform(0.06, 0.26, 2))
    else:
        shape = np.array([random.uniform(0.6, 1.4), 1])
        span = shape * (size / shape).max() * random.uniform(1.05, 1.8)
    matrix[:, 2] = (span - size) * random.uniform(0.25, 0.75, 2) - low
    return matrix * (SIZE / span)[:, None]


def reframed(subject: Subject, is_close: bool, random: Generator) -> Subject:
    """Frames, bends and perhaps mirrors the subject."""
    matrix, points = framing(subject, is_close, random), subject.truth.points
    if random.random() < 0.5:
        matrix[0] = [0, 0, SIZE - 1] - matrix[0]
        points = None if points is None else points[MIRRORED_POINTS]
    bend = BEND * staging.smooth_noise(random, 3, 2)
    inverse = cv2.invertAffineTransform(matrix)
    grid = np.float32((np.mgrid[:SIZE, :SIZE][::-1].transpose(1, 2, 0) + bend) @ inverse[:, :2].T + inverse[:, 2])
    if points is not None:
        straight = points = points @ matrix[:, :2].T + matrix[:, 2]
        for _ in range(3):
            x, y = np.nan_to_num(points).round().astype(int).clip(0, SIZE - 1).T
            points = straight - bend[y, x]
    image = cv2.remap(subject.image, grid, None, cv2.INTER_CUBIC, borderValue=OUTSIDE_GREY)
    alpha = cv2.remap(subject.alpha, grid, None, cv2.INTER_LINEAR)
    return Subject(image, alpha, replace(subject.truth, points=points))


def shaved(alpha: np.ndarray) -> np.ndarray:
    """From 0 to 1, and a pixel smaller, so that none of the old backdrop comes along."""
    return cv2.GaussianBlur(np.float32(cv2.erode(alpha, np.ones((3, 3))) > 127), (0, 0), 0.7)


def restaged(view: Subject, floors: list[np.ndarray], random: Generator) -> Subject:
    alpha = shaved(view.alpha)
    cloth, truth = view.image.astype(np.float32), view.truth
    in_studio, trick = random.random() < 0.62, random.random()
    backdrop = staging.studio(random) if in_studio else staging.tiled(floors[random.integers(len(floors))], random)
    if trick < 0.25 and in_studio:
        cloth, truth = staging.whitened(cloth, alpha, random), replace(truth, pattern=None)
    elif trick < 0.25:
        backdrop += 0.7 * (cloth[alpha > 0.5].mean(0) - backdrop.mean((0, 1)))
    elif trick < 0.35 and truth.sleeves:
        cloth, truth = staging.with_print(cloth, backdrop.mean((0, 1)), random), replace(truth, pattern=None)
    if random.random() < 0.55:
        backdrop = staging.with_shadow(backdrop, alpha, random)
    ends = pair(truth.points, "shoulder" if truth.sleeves else "waist")
    if ends is not None and random.random() < 0.4:
        backdrop = staging.with_hanger(backdrop, ends, not truth.sleeves, random)
    return Subject(np.uint8(staging.blend(cloth, alpha, backdrop).clip(0, 255)), np.uint8(255 * alpha), truth)


def recoloured(image: np.ndarray, random: Generator) -> np.ndarray:
    channels = random.permutation(3) if random.random() < 0.35 else [0, 1, 2]
    curve = np.uint8(255 * np.linspace(0, 1, 256) ** np.exp(random.normal(-0.05, 0.25)))
    return curve[image[..., channels]]


def finished(view: Subject, is_close: bool) -> tuple[np.ndarray, Truth]:
    """Landmarks are only ever sought in close views."""
    points = view.truth.points
    points = (points + 0.5) * BACKBONE_SIZE / SIZE - 0.5 if is_close and points is not None else None
    return view.image, replace(view.truth, alpha=to_backbone_size(view.alpha), points=points)
