"""Writes both checkpoints as the app's weights, and PyTorch's outputs for the parity test."""

import base64
import json
from pathlib import Path

import torch
import torch.nn.functional as F
from torch import nn
from torch.nn.utils.fusion import fuse_conv_bn_eval

import finder
import reader
from dataset import get_checkpoint_path

CORE_DIRECTORY = Path(__file__).resolve().parents[2] / "core"
BLOCK_SIZE = 8


def round_values(values):
    return [float(f"{value:.7g}") for value in values.flatten().tolist()]


def quantize_layer(convolution, is_residual, has_relu):
    """Rounds `convolution` to 8 bits in place, and returns it as a StoredLayer."""
    scales = convolution.weight.abs().amax((1, 2, 3), keepdim=True) / 127
    levels = (convolution.weight / scales).round()
    convolution.weight.copy_(levels * scales)
    channel_padding = (0, -convolution.out_channels % BLOCK_SIZE)
    stored_levels = F.pad(levels.permute(2, 3, 1, 0), channel_padding).to(torch.int8)
    return {
        "kernelSize": convolution.kernel_size[0],
        "stride": convolution.stride[0],
        "padding": convolution.padding[0],
        "isResidual": is_residual,
        "hasRelu": has_relu,
        "scales": round_values(F.pad(scales.flatten(), channel_padding)),
        "biases": round_values(F.pad(convolution.bias, channel_padding)),
        "weights": base64.b64encode(stored_levels.numpy().tobytes()).decode(),
    }


def quantize_network(network):
    layers = []
    for block in network.blocks:
        block.convolution = fuse_conv_bn_eval(block.convolution, block.normalization)
        block.normalization = nn.Identity()
        layers.append(quantize_layer(block.convolution, block.is_residual, has_relu=True))
    return layers + [quantize_layer(network.head, is_residual=False, has_relu=False)]


def create_test_pattern(side):
    """Matches createTestPattern in core/test/antler/network.test.ts."""
    x = torch.arange(side)
    y = x[:, None]
    return ((x * x + 3 * y * y + x * y) // 16 % 256 / 255)[None, None]


@torch.no_grad()
def main():
    expected_outputs = {}
    for name, task in {"finder": finder, "reader": reader}.items():
        network = task.create_network().eval()
        network.load_state_dict(torch.load(get_checkpoint_path(name)))
        weights_path = CORE_DIRECTORY / "src/antler/data" / f"{name}.json"
        weights_path.write_text(json.dumps(quantize_network(network)) + "\n")
        outputs, _ = network(create_test_pattern(task.INPUT_SIDE))
        expected_outputs[name] = [round_values(cell) for cell in outputs[0].flatten(1).T]
        print(f"Wrote {weights_path.stat().st_size} bytes to {weights_path}")
    outputs_path = CORE_DIRECTORY / "test/antler/pytorch-outputs.json"
    outputs_path.write_text(json.dumps(expected_outputs) + "\n")


if __name__ == "__main__":
    main()
