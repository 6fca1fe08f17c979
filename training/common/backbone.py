"""The frozen DINOv2-small, run through the same graph as in the engine."""

import numpy as np
import onnxruntime as ort

from training.common.paths import THREADS, WEIGHTS_DIR, models_dir

TOKEN_SIZE = 14
TOKEN_CHANNELS = 1536
IMAGENET_MEAN = np.float32([0.485, 0.456, 0.406])
IMAGENET_DEVIATION = np.float32([0.229, 0.224, 0.225])


def normalise(rgb: np.ndarray) -> np.ndarray:
    """Turns ... x H x W x 3 bytes into ... x 3 x H x W floats."""
    scaled = (rgb.astype(np.float32) / 255 - IMAGENET_MEAN) / IMAGENET_DEVIATION
    return np.ascontiguousarray(np.moveaxis(scaled, -1, -3))


def open_network(name: str) -> ort.InferenceSession:
    """One of the committed heads."""
    options = ort.SessionOptions()
    options.intra_op_num_threads = THREADS
    return ort.InferenceSession(WEIGHTS_DIR / name, options)


class Backbone:
    def __init__(self, threads: int = THREADS):
        options = ort.SessionOptions()
        options.intra_op_num_threads = threads
        options.add_session_config_entry("session.intra_op.allow_spinning", "0")
        options.add_session_config_entry("session.model_external_initializers_file_folder_path", str(models_dir()))
        self.session = ort.InferenceSession((WEIGHTS_DIR / "backbone.onnx").read_bytes(), options)

    def __call__(self, rgb: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
        """Returns the summary (1536) and the tokens (rows x columns x 1536) of H x W x 3 bytes."""
        (tokens,) = self.session.run(None, {"image": normalise(rgb)[None]})
        rows, columns = rgb.shape[0] // TOKEN_SIZE, rgb.shape[1] // TOKEN_SIZE
        return tokens[0], tokens[1:].reshape(rows, columns, TOKEN_CHANNELS)
