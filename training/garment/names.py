"""What the networks tell apart, in the order of their outputs."""

import json
import re
from pathlib import Path

from training.common.paths import ROOT

_CONTRACT = (ROOT / "contract/src/garments.ts").read_text()
CATEGORY_OF_TYPE = dict(re.findall(r"(\w+): '(\w+)'", re.search(r"CATEGORY_OF_TYPE = \{(.*?)\}", _CONTRACT, re.S)[1]))
TYPES = list(CATEGORY_OF_TYPE)
PATTERNS = re.findall(r"'(\w+)'", re.search(r"PATTERNS = \[(.*?)\]", _CONTRACT)[1])
COLORS = re.findall(r"(\w+): '#", _CONTRACT)

# As in engine/src/garment/perceive.
SCENES = ["garment", "person", "nothing"]
SLEEVES = ["none", "short", "long"]
NECKS = ["round", "v", "collar", "roll", "hood"]
PAIRED = [
    *("neck", "shoulder", "elbowOuter", "cuffOuter", "cuffInner", "elbowInner", "armpit", "hem"),
    *("waist", "legOuter", "legInner", "skirtHem", "openingTop", "openingMiddle"),
]
POINTS = [name + side for name in PAIRED for side in ("Left", "Right")] + ["neckLow", "waistFront", "crotch"]
MIRRORED_POINTS = [index ^ 1 if index < 2 * len(PAIRED) else index for index in range(len(POINTS))]

# The types that each of the data set's labels may stand for.
TYPES_OF_LABEL = {
    "Blazer": ["blazer"],
    "Blouse": ["blouse"],
    "Dress": ["dress"],
    "Hat": ["hat"],
    "Hoodie": ["hoodie"],
    "Longsleeve": ["long_sleeve", "sweater", "blouse", "hoodie"],
    "Outwear": ["jacket", "coat"],
    "Pants": ["jeans", "trousers", "joggers"],
    "Polo": ["polo"],
    "Shirt": ["shirt"],
    "Shoes": ["sneakers", "smart_shoes", "heels", "boots", "sandals"],
    "Shorts": ["shorts"],
    "Skirt": ["skirt"],
    "T-Shirt": ["t_shirt"],
    "Top": ["tank_top", "blouse"],
    "Undershirt": ["tank_top"],
}


def read_labels(name: str) -> dict[str, dict]:
    lines = (Path(__file__).parent / "labels" / f"{name}.jsonl").read_text().splitlines()
    return {label["id"]: label for label in map(json.loads, lines)}
