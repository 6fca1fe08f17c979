"""Puts a cut-out garment on another backdrop, with the things that must not be cut out with it."""

import string

import cv2
import numpy as np
from numpy.random import Generator

from training.common.images import resize
from training.garment.samples import DETAIL_SIZE as SIZE

SMALLEST_FLOOR = 36


def blend(front: np.ndarray, alpha: np.ndarray, back: np.ndarray) -> np.ndarray:
    return front * alpha[..., None] + back * (1 - alpha[..., None])


def smooth_noise(random: Generator, cells: int, channels: int = 1) -> np.ndarray:
    noise = random.normal(0, 1, (cells, cells, channels)).astype(np.float32)
    return cv2.resize(noise, (SIZE, SIZE), interpolation=cv2.INTER_CUBIC).reshape(SIZE, SIZE, channels)


def bare_floor(image: np.ndarray, alpha: np.ndarray) -> np.ndarray | None:
    """The largest square of the photo that holds no garment."""
    room = cv2.distanceTransform(np.pad(alpha < 20, 1).astype(np.uint8), cv2.DIST_C, 3)[1:-1, 1:-1]
    y, x = np.unravel_index(room.argmax(), room.shape)
    radius = int(room.max()) - 5
    return image[y - radius : y + radius, x - radius : x + radius] if radius >= SMALLEST_FLOOR else None


def tiled(floor: np.ndarray, random: Generator) -> np.ndarray:
    more = int(len(floor) * random.uniform(0.5, 3))
    return resize(np.pad(floor, ((0, more), (0, more), (0, 0)), "symmetric"), SIZE, SIZE).astype(np.float32)


def studio(random: Generator) -> np.ndarray:
    if random.random() < 0.45:
        return np.full((SIZE, SIZE, 3), 255, np.float32)
    shade = random.uniform(205, 250) + random.normal(0, 3, 3) if random.random() < 0.75 else random.uniform(20, 250, 3)
    return np.float32(shade + random.uniform(0, 10) * smooth_noise(random, 2))


def with_shadow(backdrop: np.ndarray, alpha: np.ndarray, random: Generator) -> np.ndarray:
    shift = np.float32([[1, 0, random.integers(-16, 17)], [0, 1, random.integers(-4, 22)]])
    shadow = cv2.warpAffine(alpha, shift, (SIZE, SIZE))
    if random.random() < 0.25:  # Shops float a garment above an oval shadow.
        _, top, width, height = cv2.boundingRect(np.uint8(alpha > 0.5))
        shadow = cv2.ellipse(0 * alpha, (SIZE // 2, top + height + 14), (width // 3, 9), 0, 0, 360, 1, -1)
    softness = random.uniform(2, 10)
    return backdrop * (1 - random.uniform(0.08, 0.55) * cv2.GaussianBlur(shadow, (0, 0), softness))[..., None]


def with_hanger(backdrop: np.ndarray, ends: np.ndarray, has_clips: bool, random: Generator) -> np.ndarray:
    """`ends` are the shoulder tips or the waistband's corners."""
    shades = [(25, 25, 28), (240, 240, 238), (185, 135, 80), (130, 130, 135), random.uniform(30, 240, 3)]
    colour = [float(value) for value in shades[random.integers(len(shades))]]
    picture, middle, span = np.uint8(backdrop.clip(0, 255)), ends.mean(0), np.linalg.norm(ends[1] - ends[0])
    left, right = middle + (ends - middle) * random.uniform(0.85, 1.25) + [0, -8 if has_clips else 10]
    peak = middle - [0, span * (0.06 if has_clips else random.uniform(0.15, 0.32))]
    hook = peak - [0, span * random.uniform(0.08, 0.16)]
    radius, thickness = max(4, int(span * 0.05)), int(random.integers(3, 16))
    cv2.polylines(picture, [np.int32([left, peak, right])], True, colour, thickness, cv2.LINE_AA)
    cv2.line(picture, np.int32(peak), np.int32(hook), colour, 4, cv2.LINE_AA)
    cv2.ellipse(picture, np.int32(hook - [0, radius]), (radius, radius), 0, 180, 450, colour, 4, cv2.LINE_AA)
    if has_clips:
        for clip in middle + (ends - middle) * 0.8:
            cv2.rectangle(picture, np.int32(clip - [9, 34]), np.int32(clip + [9, 12]), colour, -1)
    return picture.astype(np.float32)


def whitened(cloth: np.ndarray, alpha: np.ndarray, random: Generator) -> np.ndarray:
    """White on white is the hardest shop photo, and the data set has almost none."""
    grey = cloth.mean(2, keepdims=True)
    inside = grey[alpha > 0.5]
    contrast = min(1, random.uniform(5, 14) / (inside.std() + 1))
    return random.uniform(220, 246) + random.normal(0, 2, 3) + (grey - inside.mean()) * contrast


def lettering(random: Generator, length: int) -> str:
    return "".join(random.choice(list(string.ascii_letters + string.digits + " " * 10), length))


def with_print(cloth: np.ndarray, colour: np.ndarray, random: Generator) -> np.ndarray:
    """A print in the backdrop's colour must not become a hole."""
    picture, corner = np.uint8(cloth.clip(0, 255)), (int(SIZE * 0.36), int(SIZE * random.uniform(0.35, 0.55)))
    cv2.putText(picture, lettering(random, 3).upper(), corner, cv2.FONT_HERSHEY_DUPLEX, 2.4, colour.tolist(), 12)
    return picture.astype(np.float32)


def shop_page(picture: np.ndarray, alpha: np.ndarray, random: Generator) -> tuple[np.ndarray, np.ndarray]:
    """A screenshot: the picture among text, buttons and thumbnails."""
    on_phone = random.random() < 0.7
    width, height = (420, 900) if on_phone else (1000, 620)
    paper, ink = ((255,) * 3, (30,) * 3) if random.random() < 0.8 else ((20,) * 3, (230,) * 3)
    page, page_alpha = np.full((height, width, 3), paper, np.uint8), np.zeros((height, width), np.float32)
    for y in range(22, height, 34):
        x, kind = random.integers(10, 40) if on_phone or y < 70 else 600, random.random()
        if kind < 0.2:
            cv2.rectangle(
                page, (x, y - 22), (x + random.integers(60, 370), y + 6), random.uniform(0, 230, 3).tolist(), -1
            )
        if kind < 0.8:
            cv2.putText(page, lettering(random, random.integers(5, 36)), (x, y), 0, random.uniform(0.4, 0.8), ink)
    across = random.integers(300, 421)
    down = min(500, int(across * random.uniform(0.95, 1.35)))
    left, top = (width - across) // 2 if on_phone else random.integers(110, 170), random.integers(70, 115)
    window = np.s_[top : top + down, left : left + across]
    page[window], page_alpha[window] = resize(picture, across, down), resize(alpha, across, down)
    for index in range(random.integers(5)):
        x, y = (20 + 80 * index, top + down + 10) if on_phone else (25, top + 95 * index)
        page[y : y + 84, x : x + 68] = resize(picture, 68, 84)
    return page, page_alpha
