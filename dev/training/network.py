"""The one kind of network that core/src/antler/model/network.ts can run."""

from typing import NamedTuple

import torch
import torch.nn.functional as F
from torch import nn

from dataset import normalize_contrast

MASK_COUNT = 2


class Layer(NamedTuple):
    channel_count: int
    stride: int = 1
    kernel_size: int = 3
    padding: int = 1


class Block(nn.Module):
    """Convolution, batch normalization and ReLU, with a skip connection when shapes allow."""

    def __init__(self, input_count, layer):
        super().__init__()
        self.convolution = nn.Conv2d(
            input_count,
            layer.channel_count,
            layer.kernel_size,
            layer.stride,
            layer.padding,
            bias=False,
        )
        self.normalization = nn.BatchNorm2d(layer.channel_count)
        keeps_size = layer.stride == 1 and layer.kernel_size == 2 * layer.padding + 1
        self.is_residual = keeps_size and input_count == layer.channel_count
        if self.is_residual:
            nn.init.constant_(self.normalization.weight, 0.5)

    def forward(self, features):
        output = self.normalization(self.convolution(features))
        return F.relu_(output + features if self.is_residual else output)


class Network(nn.Module):
    """A stack of blocks and a linear 1 x 1 head.

    `mask_scales` maps a block index to the upscaling of a rack and head mask predicted from that
    block. Masks are a dense signal that speeds up training, and are not exported.
    """

    def __init__(self, layers, output_count, mask_scales):
        super().__init__()
        input_counts = [1] + [layer.channel_count for layer in layers]
        self.blocks = nn.ModuleList(map(Block, input_counts, layers))
        self.head = nn.Conv2d(input_counts[-1], output_count, 1)
        nn.init.normal_(self.head.weight, std=0.005)
        nn.init.zeros_(self.head.bias)
        self.mask_heads = nn.ModuleDict(
            {
                str(index): nn.Sequential(
                    nn.Conv2d(layers[index].channel_count, MASK_COUNT * scale**2, 1),
                    nn.PixelShuffle(scale),
                )
                for index, scale in mask_scales.items()
            }
        )
        for mask_head in self.mask_heads.values():
            nn.init.constant_(mask_head[0].bias, -2.5)
        self.to(memory_format=torch.channels_last)

    def forward(self, images):
        # With one channel, only explicit strides select the faster channels-last kernels.
        features = normalize_contrast(images)[:, 0, :, :, None].permute(0, 3, 1, 2)
        mask_logits = []
        for index, block in enumerate(self.blocks):
            features = block(features)
            if str(index) in self.mask_heads:
                mask_logits.append(self.mask_heads[str(index)](features))
        return self.head(features), mask_logits


def compute_mask_loss(mask_logits, masks):
    return sum(F.binary_cross_entropy_with_logits(logits, masks) for logits in mask_logits)


def compute_weighted_mean(values, weights):
    return (values * weights).sum() / weights.sum().clamp(min=1)
