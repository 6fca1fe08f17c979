"""Puts gloves on bare hands. CCP has only a dozen gloved people, and their gloves would be taken for sleeves."""

import cv2
import numpy as np
from numpy.random import Generator

from training.common.images import blend, smooth_noise
from training.parser.ccp import ACCESSORY, HAIR, SHOES, SKIN

# As shares of the person's height: where fingertips can be, and how long a hand is.
FINGERTIPS = (0.3, 0.66)
HAND_LENGTH = 0.105


def disc(radius: int) -> np.ndarray:
    return cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (2 * radius + 1, 2 * radius + 1))


def find_hands(labels: np.ndarray, random: Generator) -> np.ndarray:
    """Small patches of skin at the height of hands, and the ends of arms that hang."""
    _, crown, _, stature = cv2.boundingRect(np.uint8(labels > 0))
    count, patches, boxes, _ = cv2.connectedComponentsWithStats(np.uint8(labels == SKIN))
    by_head_or_feet = cv2.dilate(np.uint8(np.isin(labels, (HAIR, SHOES))), disc(2)) > 0
    hands = np.zeros(labels.shape, bool)
    for index in range(1, count):
        _, top, width, height, _ = boxes[index]
        patch = patches == index
        if not FINGERTIPS[0] < (top + height - crown) / stature < FINGERTIPS[1] or by_head_or_feet[patch].any():
            continue
        if max(width, height) < 1.25 * HAND_LENGTH * stature:
            hands |= patch
        elif height > 2 * width:
            patch[: int(top + height - random.uniform(0.9, 1.3) * HAND_LENGTH * stature)] = False
            hands |= patch
    return hands


def add_gloves(image: np.ndarray, labels: np.ndarray, random: Generator) -> tuple[np.ndarray, np.ndarray]:
    hands = find_hands(labels, random)
    if not hands.any():
        return image, labels
    thickness = int(random.choice([1, 1, 2, 3, 5]))
    gloves = cv2.dilate(cv2.morphologyEx(np.uint8(hands), cv2.MORPH_CLOSE, disc(thickness)), disc(thickness)) > 0
    nearby = (cv2.dilate(np.uint8(gloves), disc(8)) > 0) & (labels != SKIN)
    palette = ([24, 24, 27], np.median(image[nearby], 0), [230, 230, 226], [96, 62, 40], random.uniform(20, 220, 3))
    colour = np.float32(palette[random.choice(len(palette), p=[0.35, 0.15, 0.12, 0.1, 0.28])])

    # The hand's own shading is stretched over the thicker glove, which keeps the fingers.
    grey, inside = image.mean(2), np.float32(cv2.erode(np.uint8(hands), disc(1)))
    spread = cv2.GaussianBlur(grey * inside, (0, 0), 2.5) / (cv2.GaussianBlur(inside, (0, 0), 2.5) + 1e-4)
    shading = np.where(inside > 0, grey, 0.85 * spread) / (grey[hands].mean() + 1)
    weave = random.uniform(0, 0.14) * smooth_noise(image.shape, int(random.integers(2, 6)), random)
    cloth = (colour + 12) * (shading.clip(0.2, 1.8) ** random.uniform(0.5, 1.8) + weave)[..., None] - 12
    return blend(image, gloves, cloth).clip(0, 255).astype(np.float32), np.where(gloves, ACCESSORY, labels)
