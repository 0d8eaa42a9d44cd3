"""The reader: from one framed crop, its readability, score quantiles, traits and a better frame."""

import torch
import torch.nn.functional as F

from dataset import Dataset, augment_tone
from network import Layer, Network, compute_mask_loss, compute_weighted_mean

INPUT_SIDE = 96
RECORD_SIDE = 136
MASK_SIDE = 24
QUANTILE_LEVELS = torch.tensor([0.1, 0.5, 0.9])
BASE_SCORE = 100
LABEL_NAMES = [
    "is_buck",
    "is_doe",
    "readability",
    "score",
    "points_per_side",
    "inside_spread",
    "longest_tine",
    "beams",
    "tines",
    "mass",
    "frame_inches",
    "view_angle",
]
# Each is predicted as (value - mean) / scale. The app reads the first three.
MEASURE_SCALING = {
    "points_per_side": (4, 1.5),
    "inside_spread": (15, 5),
    "longest_tine": (8, 4),
    "beams": (38, 10),
    "tines": (36, 22),
    "mass": (28, 7),
    "frame_inches": (26, 5),
    "view_angle": (60, 45),
}
LAYERS = [
    Layer(16, stride=2, kernel_size=4),
    Layer(32, stride=2),
    Layer(32),
    Layer(48, stride=2),
    Layer(48),
    Layer(80, stride=2),
    Layer(80),
    Layer(80),
    Layer(112, stride=2),
    Layer(160, padding=0),
    Layer(160, kernel_size=1, padding=0),
]
# Readability and buck logits, log score quantiles, the frame correction, and the measures.
OUTPUT_COUNTS = [2, len(QUANTILE_LEVELS), 3, len(MEASURE_SCALING)]


def create_network():
    return Network(LAYERS, sum(OUTPUT_COUNTS), mask_scales={4: 2, 6: 4})


def load_dataset():
    return Dataset("reader", LABEL_NAMES, RECORD_SIDE, mask_side=34)


def crop_randomly(images, masks):
    """Crops as an imprecise finder or thumb would, and returns the correction of each frame."""
    count = len(images)
    imprecision = torch.where(torch.rand(count) < 0.3, 1.0, 0.3)
    log_scale = torch.randn(count).clamp(-2, 2) * 0.19 * imprecision
    shift = torch.randn(count, 2, 1).clamp(-2, 2) * 0.18 * imprecision[:, None, None]
    angle = torch.randn(count) * 0.09
    mirror = torch.randint(2, (count,)) * 2 - 1
    rotation = torch.stack([mirror * angle.cos(), -angle.sin(), mirror * angle.sin(), angle.cos()])
    linear = (rotation * log_scale.exp()).T.reshape(count, 2, 2)
    transform = torch.cat([linear, shift], 2) * INPUT_SIDE / RECORD_SIDE

    def resample(source, side):
        positions = (torch.arange(side) + 0.5) * 2 / side - 1
        x_axis, y_axis, origin = (transform[:, :, index, None, None] for index in range(3))
        grid = (x_axis * positions + (y_axis * positions[:, None] + origin)).permute(0, 2, 3, 1)
        return F.grid_sample(source, grid, padding_mode="reflection", align_corners=False)

    center_offset = -torch.linalg.solve(linear, shift)[:, :, 0] / 2
    correction = torch.cat([center_offset, -log_scale[:, None]], 1)
    return resample(images, INPUT_SIDE), resample(masks, MASK_SIDE), correction


def compute_losses(network, images, masks, labels):
    crops, crop_masks, correction = crop_randomly(images, masks)
    outputs, mask_logits = network(augment_tone(crops))
    logits, quantiles, frame, measures = outputs.flatten(1).split(OUTPUT_COUNTS, 1)

    crop_area = (INPUT_SIDE / RECORD_SIDE / correction[:, 2].exp()) ** 2
    rack_area = masks[:, 0].mean((1, 2)).clamp(min=1e-6)
    framed_fraction = crop_masks[:, 0].mean((1, 2)) * crop_area / rack_area
    readability = labels["readability"] * ((framed_fraction - 0.7) / 0.2).clamp(0, 1)
    class_targets = torch.stack([readability, labels["is_buck"]], 1)
    rack_weights = labels["is_buck"] * (0.1 + readability)

    residuals = (labels["score"].clamp(min=1) / BASE_SCORE).log()[:, None] - quantiles
    pinball = torch.maximum(QUANTILE_LEVELS * residuals, (QUANTILE_LEVELS - 1) * residuals)
    measure_targets = torch.stack(
        [(labels[name] - mean) / scale for name, (mean, scale) in MEASURE_SCALING.items()], 1
    )
    measure_error = F.smooth_l1_loss(measures, measure_targets, reduction="none", beta=0.2)
    frame_error = (frame - correction).abs()
    is_deer = labels["is_buck"] + labels["is_doe"]
    return {
        "score": 8 * compute_weighted_mean(pinball.sum(1), rack_weights),
        "measures": 2 * compute_weighted_mean(measure_error.mean(1), rack_weights),
        "classes": 2 * F.binary_cross_entropy_with_logits(logits, class_targets),
        "frame": 3 * compute_weighted_mean(frame_error.sum(1), is_deer),
        "mask": 5 * compute_mask_loss(mask_logits, crop_masks),
    }
