"""Outlines from Segment Anything (ViT-B, Apache-2.0), which is too slow to ship but teaches the cut-out."""

import cv2
import numpy as np
import torch
import torch.nn.functional as F
from transformers import SamModel

from training.common.backbone import normalise

# A fifth of the pixels that the model was made for: ten times faster, and as exact on a cropped garment.
SIZE = 448
GRID = SIZE // 16
NATIVE_GRID = 64
MARGIN = 14
PROMPT_POINTS = 3


def load_teacher() -> SamModel:
    native = SamModel.from_pretrained("facebook/sam-vit-base")
    config, weights = native.config, native.state_dict()
    config.vision_config.image_size = config.prompt_encoder_config.image_size = SIZE
    config.prompt_encoder_config.image_embedding_size = GRID
    for name, value in weights.items():
        if name == "vision_encoder.pos_embed":
            resized = F.interpolate(value.permute(0, 3, 1, 2), (GRID, GRID), mode="bicubic")
            weights[name] = resized.permute(0, 2, 3, 1)
        elif "rel_pos" in name and len(value) == 2 * NATIVE_GRID - 1:
            weights[name] = F.interpolate(value.T[None], 2 * GRID - 1, mode="linear")[0].T
    teacher = SamModel(config).eval()
    teacher.load_state_dict(weights)
    return teacher


def deep_points(mask: np.ndarray) -> list[list[int]]:
    """Points far inside the mask, and far from each other."""
    depth = cv2.distanceTransform(np.pad(mask, 1), cv2.DIST_L2, 3)[1:-1, 1:-1].copy()
    points = []
    while len(points) < PROMPT_POINTS and depth.any():
        y, x = divmod(int(depth.argmax()), SIZE)
        points.append([x, y])
        cv2.circle(depth, (x, y), SIZE // 4, 0, -1)
    return points


@torch.no_grad()
def outline(teacher: SamModel, image: np.ndarray, rough: np.ndarray) -> tuple[np.ndarray, float]:
    """The garment's alpha in bytes, and its overlap with the `rough` mask that pointed it out."""
    x, y, width, height = cv2.boundingRect(rough)
    window = np.s_[max(0, y - MARGIN) : y + height + MARGIN, max(0, x - MARGIN) : x + width + MARGIN]
    prompt = cv2.resize(rough[window], (SIZE, SIZE))
    x, y, width, height = cv2.boundingRect(prompt)
    candidates = teacher(
        pixel_values=torch.from_numpy(normalise(cv2.resize(image[window], (SIZE, SIZE))[None])),
        input_boxes=torch.tensor([[[x, y, x + width, y + height]]]).float(),
        input_points=torch.tensor([[deep_points(prompt)]]).float(),
    ).pred_masks[0]
    logits = F.interpolate(candidates, rough[window].shape, mode="bicubic")[0]
    masks, expected = logits.numpy() > 0, rough[window] > 0
    overlaps = (masks & expected).sum((1, 2)) / (masks | expected).sum((1, 2))
    alpha = np.zeros_like(rough)
    alpha[window] = (255 * logits[overlaps.argmax()].mul(2).sigmoid()).byte().numpy()
    return alpha, float(overlaps.max())
