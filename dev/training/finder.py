"""The finder: for each 16 x 16 cell, whether a buck's frame is centered near it, and where."""

import torch
import torch.nn.functional as F

from dataset import Dataset, augment_tone
from network import Layer, Network, compute_mask_loss, compute_weighted_mean

INPUT_SIDE = 96
STRIDE = 16
BASE_FRAME_SIDE = 36
MAX_FRAME_SIDE = 64
OVERSIZED_FRAME_SIDE = 85
# A spike looks like a doe at this scale, so a doe is a weak positive for the reader to reject.
DOE_TARGET = 0.4
LABEL_NAMES = ["is_buck", "is_doe", "center_x", "center_y", "side"]
LAYERS = [
    Layer(8, stride=2, kernel_size=5, padding=2),
    Layer(16, stride=2),
    Layer(32, stride=2),
    Layer(32),
    Layer(48, stride=2),
    Layer(48),
    Layer(48),
]
# The logit of a buck, the x and y offsets in cells, and the log of side / BASE_FRAME_SIDE.
OUTPUT_COUNT = 4


def create_network():
    return Network(LAYERS, OUTPUT_COUNT, mask_scales={3: 1, 5: 2})


def load_dataset():
    return Dataset("finder", LABEL_NAMES, INPUT_SIDE, mask_side=12)


def compute_losses(network, images, masks, labels):
    center_x = labels["center_x"]
    mirrored = torch.arange(0, len(images), 2)
    images[mirrored], masks[mirrored] = images[mirrored].flip(3), masks[mirrored].flip(3)
    center_x[mirrored] = INPUT_SIDE - center_x[mirrored]
    outputs, mask_logits = network(augment_tone(images))

    is_buck, is_doe, center_x, center_y, side = (
        labels[name][:, None, None] for name in LABEL_NAMES
    )
    cells = torch.arange(INPUT_SIDE // STRIDE)
    offset_x, offset_y, log_side = torch.broadcast_tensors(
        center_x / STRIDE - cells,
        center_y / STRIDE - cells[:, None],
        (side / BASE_FRAME_SIDE).log(),
    )
    distance = torch.maximum(offset_x.abs(), offset_y.abs())
    is_deer = is_buck + is_doe > 0
    is_near = distance <= distance.amin((1, 2), keepdim=True).clamp(min=0.7)
    is_positive = is_deer & is_near & (side < MAX_FRAME_SIDE)
    is_ambiguous = is_deer & (distance < 1.1) & (side < OVERSIZED_FRAME_SIDE) & ~is_positive
    presence_loss = F.binary_cross_entropy_with_logits(
        outputs[:, 0], is_positive * (is_buck + DOE_TARGET * is_doe), (~is_ambiguous).float()
    )
    frame_error = (outputs[:, 1:] - torch.stack([offset_x, offset_y, log_side], 1)).abs()
    return {
        "presence": 12 * presence_loss,
        "frame": compute_weighted_mean(frame_error.sum(1), is_positive),
        "mask": 4 * compute_mask_loss(mask_logits, masks),
    }
