"""Where training reads and writes."""

import os
from pathlib import Path

ROOT = Path(__file__).resolve().parents[2]
WEIGHTS_DIR = ROOT / "engine" / "weights"
# Cached features run to several gigabytes.
CACHE_DIR = Path(os.environ.get("TRAINING_CACHE", ROOT / "out" / "training"))
THREADS = int(os.environ.get("TRAINING_THREADS", "2"))


def models_dir() -> Path:
    """The folder that holds DINOv2's model.safetensors."""
    if "MODELS_DIR" not in os.environ:
        raise SystemExit("Set MODELS_DIR to the folder that holds model.safetensors (see training/README.md).")
    return Path(os.environ["MODELS_DIR"])
