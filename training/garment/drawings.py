"""Glasses, belts and bags drawn at random, since the photo sets show none of them on its own."""

import cv2
import numpy as np
from numpy.random import Generator

from training.garment.samples import DETAIL_SIZE as SIZE
from training.garment.staging import smooth_noise

MIDDLE = SIZE // 2
METALS = [[205, 205, 210, 255], [205, 170, 90, 255]]


def paint(random: Generator, brightest: float) -> list[float]:
    return [*(random.uniform(0.1, 1) * random.uniform(brightest / 3, brightest, 3)), 255]


def finished(sheet: np.ndarray, random: Generator) -> tuple[np.ndarray, np.ndarray]:
    sheen = 1 + 0.2 * smooth_noise(random, 7) + 0.04 * smooth_noise(random, 150)
    return np.uint8((sheet[..., :3] * sheen).clip(0, 255)), sheet[..., 3]


def glasses(random: Generator) -> tuple[np.ndarray, np.ndarray]:
    sheet = np.zeros((SIZE, SIZE, 4), np.uint8)
    frame, rim = paint(random, 220), int(random.integers(3, 18))
    lens = paint(random, 120) if random.random() < 0.7 else [232, 236, 238, 255]
    angles, squareness = np.linspace(0, 2 * np.pi, 60), random.uniform(0.45, 1)
    circle = np.c_[np.cos(angles), np.sin(angles)]
    outline = np.sign(circle) * np.abs(circle) ** squareness * [82, random.uniform(52, 82)]
    outline[:, 0] *= 1 - random.uniform(0, 0.002) * outline[:, 1]
    arm_end = [random.uniform(-60, 170), random.uniform(-130, -30)]
    for side in (-1, 1):
        arm = np.array([[205, -35], arm_end, np.add(arm_end, [-25, 30])]) * [side, 1] + MIDDLE
        cv2.polylines(sheet, [np.int32(arm)], False, frame, max(5, rim), cv2.LINE_AA)
    cv2.ellipse(sheet, (MIDDLE, MIDDLE - 10), (32, 18), 0, 180, 360, frame, max(5, rim), cv2.LINE_AA)
    for side in (-1, 1):
        ring = np.int32((outline + [106, 0]) * [side, 1] + MIDDLE)
        cv2.fillPoly(sheet, [ring], lens, cv2.LINE_AA)
        cv2.polylines(sheet, [ring], True, frame, rim, cv2.LINE_AA)
        cv2.line(sheet, (MIDDLE + side * 184, MIDDLE - 32), (MIDDLE + side * 205, MIDDLE - 35), frame, rim + 4)
    return finished(sheet, random)


def belt(random: Generator) -> tuple[np.ndarray, np.ndarray]:
    sheet = np.zeros((SIZE, SIZE, 4), np.uint8)
    leather, metal = paint(random, 170), METALS[random.integers(2)]
    half, depth = int(random.integers(14, 40)), int(random.choice([1, 40, 60, 90]))
    inside = [value * 0.6 + 30 for value in leather[:3]] + [255]
    for start, colour in ((180, inside), (0, leather)):
        for offset in range(-half, half):
            cv2.ellipse(sheet, (MIDDLE, MIDDLE + offset), (210, depth), 0, start, start + 180, colour, 2)
    x, y = MIDDLE + int(random.integers(-40, 40)), MIDDLE + depth
    cv2.rectangle(sheet, (x - 38, y - half - 6), (x + 38, y + half + 6), metal, 9, cv2.LINE_AA)
    cv2.line(sheet, (x - 6, y), (x + 42, y), metal, 6, cv2.LINE_AA)
    for hole in (-60, -85, -110, -135):
        cv2.circle(sheet, (x + hole, y - depth * hole**2 // 90000), 4, (15, 12, 10, 255), -1, cv2.LINE_AA)
    return finished(sheet, random)


def bag(random: Generator) -> tuple[np.ndarray, np.ndarray]:
    sheet = np.zeros((SIZE, SIZE, 4), np.uint8)
    leather, metal = paint(random, 255), METALS[random.integers(2)]
    seam = [value * 0.55 for value in leather[:3]] + [255]
    half, top, bottom = int(random.integers(120, 200)), int(random.integers(170, 240)), 450
    narrow = int(half * random.uniform(0.75, 1.05))
    handle = (int(narrow * random.uniform(0.4, 0.9)), int(random.integers(60, 160)))
    strap = metal if random.random() < 0.35 else seam
    cv2.ellipse(sheet, (MIDDLE, top), handle, 0, 180, 360, strap, int(random.integers(5, 16)), cv2.LINE_AA)
    body = np.int32([[-narrow, top], [narrow, top], [half, bottom], [-half, bottom]]) + [MIDDLE, 0]
    cv2.fillPoly(sheet, [body], leather, cv2.LINE_AA)
    cv2.polylines(sheet, [body], True, leather, int(random.integers(8, 40)), cv2.LINE_AA)
    flap_end = int(top + (bottom - top) * random.uniform(0.35, 0.75))
    flap = np.int32([[-narrow, top], [-narrow, flap_end - 14], [0, flap_end], [narrow, flap_end - 14], [narrow, top]])
    for inset, width in ((0, 4), (10, 1)):
        cv2.polylines(sheet, [flap - np.sign(flap) * inset + [MIDDLE, 0]], False, seam, width, cv2.LINE_AA)
    clasp = random.integers(12, 32, 2)
    for colour, width in ((metal, -1), (seam, 2)):
        cv2.rectangle(sheet, [MIDDLE, flap_end] - clasp, [MIDDLE, flap_end] + clasp, colour, width)
    cv2.circle(sheet, (MIDDLE, flap_end), 7, seam, 2, cv2.LINE_AA)
    return finished(sheet, random)
