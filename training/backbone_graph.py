"""Writes engine/weights/backbone.onnx: DINOv2-small as a graph whose weights stay in model.safetensors."""

import json
import struct
from pathlib import Path

import numpy as np
from onnx import TensorProto, helper, numpy_helper

from training.common.backbone import TOKEN_CHANNELS, TOKEN_SIZE
from training.common.paths import WEIGHTS_DIR, models_dir

WIDTH = 384
HEADS = 6
BLOCKS = 12
TAPPED_BLOCKS = (3, 6, 9, 12)
POSITION_GRID = 37


class Graph:
    def __init__(self, safetensors: Path):
        with safetensors.open("rb") as file:
            (header_length,) = struct.unpack("<Q", file.read(8))
            self.header = json.loads(file.read(header_length))
        self.file_name = safetensors.name
        self.data_start = 8 + header_length
        self.nodes = []
        self.initializers = {}

    def weight(self, name: str) -> str:
        entry = self.header[name]
        start, end = entry["data_offsets"]
        tensor = TensorProto(
            name=name, data_type=TensorProto.FLOAT, dims=entry["shape"], data_location=TensorProto.EXTERNAL
        )
        for key, value in {
            "location": self.file_name,
            "offset": self.data_start + start,
            "length": end - start,
        }.items():
            tensor.external_data.add(key=key, value=str(value))
        self.initializers[name] = tensor
        return name

    def constant(self, value: np.ndarray) -> str:
        name = f"constant {value}"
        self.initializers[name] = numpy_helper.from_array(value, name)
        return name

    def integers(self, *values: int) -> str:
        return self.constant(np.int64(values))

    def op(self, kind: str, *inputs: str, output: str = "", **attributes) -> str:
        output = output or f"n{len(self.nodes)}"
        self.nodes.append(helper.make_node(kind, inputs, [output], **attributes))
        return output

    def reshape(self, source: str, *shape: int) -> str:
        return self.op("Reshape", source, self.integers(*shape))

    def rows(self, source: str, start: int, end: int) -> str:
        return self.op("Slice", source, self.integers(start), self.integers(end), self.integers(0))

    def layer(self, kind: str, source: str, name: str, **attributes) -> str:
        return self.op(kind, source, self.weight(f"{name}.weight"), self.weight(f"{name}.bias"), **attributes)

    def norm(self, source: str, name: str) -> str:
        return self.layer("LayerNormalization", source, name, epsilon=1e-6)

    def linear(self, source: str, name: str) -> str:
        return self.layer("Gemm", source, name, transB=1)


def resized_positions(graph: Graph, positions: str, patches: str) -> str:
    """Bicubic, one axis after the other. Only an identity matrix goes through Resize, which is slow."""
    identity = graph.constant(np.eye(POSITION_GRID, dtype=np.float32))

    def weights(axis: int) -> str:
        length = graph.op("Shape", patches, start=axis, end=axis + 1)
        shape = graph.op("Concat", length, graph.integers(POSITION_GRID), axis=0)
        return graph.op("Resize", identity, "", "", shape, mode="cubic", cubic_coeff_a=-0.75)

    rows = graph.op("MatMul", weights(2), graph.reshape(positions, POSITION_GRID, -1))
    return graph.reshape(graph.op("MatMul", weights(3), graph.reshape(rows, -1, POSITION_GRID, WIDTH)), -1, WIDTH)


def embed(graph: Graph) -> str:
    """Position embeddings are resized in the graph, so that it serves every picture size."""
    patches = graph.layer("Conv", "image", "embeddings.patch_embeddings.projection", strides=[TOKEN_SIZE] * 2)
    positions = graph.reshape(graph.weight("embeddings.position_embeddings"), -1, WIDTH)
    grid = resized_positions(graph, graph.rows(positions, 1, 1 + POSITION_GRID**2), patches)
    summary = graph.op(
        "Add", graph.reshape(graph.weight("embeddings.cls_token"), 1, WIDTH), graph.rows(positions, 0, 1)
    )
    tokens = graph.op("Add", graph.op("Transpose", graph.reshape(patches, WIDTH, -1)), grid)
    return graph.op("Concat", summary, tokens, axis=0)


def attend(graph: Graph, tokens: str, name: str) -> str:
    def by_head(source: str, order: list[int]) -> str:
        return graph.op("Transpose", graph.reshape(source, -1, HEADS, WIDTH // HEADS), perm=order)

    query, key, value = (graph.linear(tokens, f"{name}.attention.{part}") for part in ("query", "key", "value"))
    query = graph.op("Mul", query, graph.constant(np.array((WIDTH // HEADS) ** -0.5, np.float32)))
    weights = graph.op("Softmax", graph.op("MatMul", by_head(query, [1, 0, 2]), by_head(key, [1, 2, 0])))
    mixed = graph.op("Transpose", graph.op("MatMul", weights, by_head(value, [1, 0, 2])), perm=[1, 0, 2])
    return graph.linear(graph.reshape(mixed, -1, WIDTH), f"{name}.output.dense")


def block(graph: Graph, tokens: str, name: str) -> str:
    attended = attend(graph, graph.norm(tokens, f"{name}.norm1"), f"{name}.attention")
    tokens = graph.op("Add", tokens, graph.op("Mul", attended, graph.weight(f"{name}.layer_scale1.lambda1")))
    hidden = graph.op("Gelu", graph.linear(graph.norm(tokens, f"{name}.norm2"), f"{name}.mlp.fc1"))
    change = graph.op("Mul", graph.linear(hidden, f"{name}.mlp.fc2"), graph.weight(f"{name}.layer_scale2.lambda1"))
    return graph.op("Add", tokens, change)


def main() -> None:
    graph = Graph(models_dir() / "model.safetensors")
    tokens, taps = embed(graph), []
    for index in range(BLOCKS):
        tokens = block(graph, tokens, f"encoder.layer.{index}")
        if index + 1 in TAPPED_BLOCKS:
            taps.append(graph.norm(tokens, "layernorm"))
    graph.op("Concat", *taps, axis=1, output="tokens")
    image = helper.make_tensor_value_info("image", TensorProto.FLOAT, [1, 3, "height", "width"])
    result = helper.make_tensor_value_info("tokens", TensorProto.FLOAT, ["count", TOKEN_CHANNELS])
    body = helper.make_graph(graph.nodes, "dinov2-small", [image], [result], graph.initializers.values())
    model = helper.make_model(body, opset_imports=[helper.make_opsetid("", 20)], ir_version=9)
    (WEIGHTS_DIR / "backbone.onnx").write_bytes(model.SerializeToString())


if __name__ == "__main__":
    main()
