"""Hangers of wire, plastic and wood, drawn where they would hold a garment."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator

from training.garment.names import POINTS
from training.garment.samples import DETAIL_SIZE as SIZE
from training.garment.samples import Truth
from training.garment.staging import smooth_noise
from training.garment.views import pair

BLACK, WHITE, WOOD, DARK_WOOD, STEEL = (24, 24, 27), (232, 230, 226), (200, 155, 100), (95, 50, 30), (150, 150, 152)
# cv2 takes points in sixteenths of a pixel with this shift.
SHIFT = 4


@dataclass
class Hanger:
    colours: np.ndarray
    alpha: np.ndarray
    """From 0 to 1, with the parts that the garment hides."""
    in_front: np.ndarray
    """From 0 to 1: where it lies on the cloth instead of behind it."""


class Sheet:
    """A mask to draw on, in pixels."""

    def __init__(self):
        self.mask = np.zeros((SIZE, SIZE), np.uint8)

    def line(self, points, thickness: float, is_closed: bool = False) -> None:
        fixed = np.int32(np.array(points) * 2**SHIFT)
        cv2.polylines(self.mask, [fixed], is_closed, 255, max(1, round(thickness)), cv2.LINE_AA, SHIFT)

    def fill(self, points) -> None:
        cv2.fillPoly(self.mask, [np.int32(np.array(points) * 2**SHIFT)], 255, cv2.LINE_AA, SHIFT)

    @property
    def alpha(self) -> np.ndarray:
        return cv2.GaussianBlur(np.float32(self.mask) / 255, (0, 0), 0.6)


def curve(start: np.ndarray, through: np.ndarray, end: np.ndarray, power: float = 2) -> np.ndarray:
    """With a `power` of 1 it has a corner at `through`, and with 2 it is a parabola."""
    along = np.linspace(-1, 1, 21)[:, None]
    return (start + end) / 2 + along * (end - start) / 2 + (1 - np.abs(along) ** power) * (through - (start + end) / 2)


def draw_hook(sheet: Sheet, foot: np.ndarray, unit: np.ndarray, thickness: float, random: Generator) -> None:
    radius, angles = random.uniform(0.04, 0.075), np.linspace(0.5, -1.15, 16) * np.pi
    loop = np.c_[np.cos(angles) * random.uniform(0.3, 1) * random.choice([-1, 1]), np.sin(angles) - 1] * radius
    sheet.line([foot, *(foot + (loop - [0, random.uniform(0.02, 0.12)]) * unit)], thickness)


def material(cloth: np.ndarray, random: Generator) -> np.ndarray:
    """A hanger in the garment's own colour is the hardest to take off."""
    shades = [BLACK] * 4 + [WHITE, WHITE, WOOD, WOOD, DARK_WOOD, STEEL, random.uniform(20, 240, 3), cloth]
    return np.float32(shades[random.integers(len(shades))]) * random.uniform(0.75, 1.1) + random.normal(0, 4, 3)


def shaded(alpha: np.ndarray, colour: np.ndarray, random: Generator) -> np.ndarray:
    """Rounded, lit from above, and a little glossy."""
    relief = cv2.GaussianBlur(alpha, (0, 0), random.uniform(1, 4))
    slope = cv2.Sobel(relief, cv2.CV_32F, 0, 1) + random.normal(0, 0.5) * cv2.Sobel(relief, cv2.CV_32F, 1, 0)
    slope = (slope / (np.abs(slope).max() + 1e-6))[..., None]
    gloss = random.uniform(0, 70) * slope.clip(0) ** 2 * (1 + smooth_noise(random, 25)).clip(0)
    return colour * (1 + random.uniform(0.05, 0.35) * slope + 0.06 * smooth_noise(random, 20)) + gloss


def assembled(body: Sheet, metal: Sheet, in_front: np.ndarray, cloth: np.ndarray, random: Generator) -> Hanger:
    colour, alpha = material(cloth, random), body.alpha
    of_metal = np.float32(STEEL) * random.uniform(0.4, 1.3) if random.random() < 0.6 else colour
    colours = np.where(alpha[..., None] >= metal.alpha[..., None], shaded(alpha, colour, random), of_metal)
    return Hanger(np.float32(colours), np.maximum(alpha, metal.alpha), in_front)


def coat_hanger(truth: Truth, cloth: np.ndarray, random: Generator) -> Hanger:
    neck, shoulders = pair(truth.points, "neck"), pair(truth.points, "shoulder")
    span = max(170, np.linalg.norm(shoulders[1] - shoulders[0]))
    unit, body, metal = span * np.array([1, random.uniform(0.65, 1.2)]), Sheet(), Sheet()
    is_solid, is_bare = random.random() < 0.4, truth.sleeves == "none"
    thickness = span * (random.uniform(0.04, 0.09) if is_solid else random.uniform(0.009, 0.034))
    apex = neck.mean(0) + unit * [random.normal(0, 0.015), random.uniform(-0.09, 0.05)]
    reach = random.uniform(0.9, 1.5) if is_bare else random.uniform(0.75, 1)
    tips = shoulders.mean(0) + (shoulders - shoulders.mean(0)) * reach
    tips[:, 1] = np.maximum(tips[:, 1], neck[:, 1]) + thickness + unit[1] * random.uniform(0.02, 0.08) * reach
    body.line(curve(tips[0], apex, tips[1], random.uniform(1, 2)), thickness)
    drop = unit * [0, random.uniform(0.03, 0.1)]
    if random.random() < 0.7:
        bar = tips + drop
        for tip, end, side in zip(tips, bar, (-1, 1)):
            body.line(curve(tip, (tip + end) / 2 + [side * drop[1] / 2, 0], end), min(thickness, 8))
        body.line(bar, min(thickness, 8))
    head = unit * [random.uniform(0.05, 0.17), random.uniform(0.04, 0.11)]
    crown = curve(
        apex - [head[0], -thickness / 2], apex - [0, head[1]], apex + [head[0], thickness / 2], random.uniform(1.5, 6)
    )
    has_crown = random.random() < 0.6
    if has_crown and (is_solid or random.random() < 0.25):
        body.fill(crown)
    elif has_crown:
        body.line(crown, thickness)
    if not is_solid and random.random() < 0.5:
        body.line(apex + drop + unit * [[-0.3, 0], [0.3, 0]], thickness)
    is_moulded = random.random() < 0.45
    foot = apex - [0, head[1] * has_crown]
    draw_hook(body if is_moulded else metal, foot, unit, min(thickness, 11) if is_moulded else 3, random)
    opening = Sheet()
    if random.random() < 0.8:
        inner = neck.mean(0) + (neck - neck.mean(0)) * random.uniform(0.65, 0.9)
        low = truth.points[POINTS.index("neckLow")] - [0, random.uniform(3, 12)]
        opening.fill([[inner[0, 0], -1], *curve(inner[0], low, inner[1], random.uniform(1.2, 2.5)), [inner[1, 0], -1]])
    return assembled(body, metal, opening.alpha, cloth, random)


def clip_hanger(truth: Truth, alpha: np.ndarray, cloth: np.ndarray, random: Generator) -> Hanger:
    waist = pair(truth.points, "waist")
    span, middle = max(150, np.linalg.norm(waist[1] - waist[0])), waist.mean(0)
    unit, body, metal, clips = span * np.array([1, random.uniform(0.4, 1)]), Sheet(), Sheet(), Sheet()
    grips = middle + (waist - middle) * random.uniform(0.5, 0.92)
    for grip in grips:
        column = alpha[:, int(np.clip(grip[0], 0, SIZE - 1))] > 0.5
        grip[1] = column.argmax() if column.any() else grip[1]
    thickness = unit[1] * random.uniform(0.012, 0.06)
    held = grips - [0, thickness / 2 + unit[1] * random.uniform(-0.015, 0.08)]
    centre = held.mean(0)
    bar = centre + (held - centre) * random.uniform(1.05, 1.6)
    (metal if thickness < 6 else body).line(bar, thickness)
    apex = centre - unit * [0, random.uniform(0.02, 0.14)]
    if random.random() < 0.25:
        body.line(curve(bar[0], apex - unit * [0, 0.08], bar[1], random.uniform(1, 2)), random.uniform(3, 14))
    else:
        half = (held[1] - centre) * random.uniform(0.1, 0.7)
        body.fill(curve(centre - half, apex, centre + half, random.uniform(0.7, 3)))
    draw_hook(metal, apex, unit, random.uniform(3, 7), random)
    width, above, below = unit[[0, 1, 1]] * random.uniform([0.018, 0.01, 0.03], [0.055, 0.09, 0.12])
    taper = random.uniform(0.6, 1.2)
    for grip, pivot in zip(grips, held):
        jaw = [
            pivot + [-width * taper, -above],
            pivot + [width * taper, -above],
            grip + [width, below],
            grip + [-width, below],
        ]
        for sheet in (body, clips):
            sheet.fill(jaw)
            sheet.line(jaw, 4, True)
    hanger = assembled(body, metal, clips.alpha, cloth, random)
    if random.random() < 0.5:
        springs = Sheet()
        for pivot in held:
            springs.line([pivot - [0, above / 2], pivot + [0, below]], width * 0.6)
        hanger.colours += springs.alpha[..., None] * (random.uniform(60, 200) - hanger.colours)
    return hanger


def hanger_for(truth: Truth, alpha: np.ndarray, cloth: np.ndarray, random: Generator) -> Hanger:
    """`cloth` is the garment's main colour."""
    return coat_hanger(truth, cloth, random) if truth.sleeves else clip_hanger(truth, alpha, cloth, random)
