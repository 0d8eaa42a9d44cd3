"""Reads the records of `npm run antler:render`, and augments them in batches."""

import math
from pathlib import Path

import numpy as np
import torch
import torch.nn.functional as F

DATA_DIRECTORY = Path(__file__).resolve().parents[2] / ".data" / "antler"
CONTRAST_RADIUS = 12
CONTRAST_FLOOR = 0.03


def get_checkpoint_path(network_name):
    return DATA_DIRECTORY / f"{network_name}.pt"


class Dataset:
    """Memory-maps every record file of one network. See dev/src/antler/samples.ts."""

    def __init__(self, network_name, label_names, image_side, mask_side):
        record_type = np.dtype(
            [
                ("labels", "<f4", (len(label_names),)),
                ("image", "u1", (1, image_side, image_side)),
                ("masks", "u1", (2, mask_side, mask_side)),
            ]
        )
        paths = sorted(DATA_DIRECTORY.glob(f"{network_name}-*.bin"))
        if not paths:
            raise SystemExit(f"No {network_name}-*.bin in {DATA_DIRECTORY}. Run antler:render.")
        self.label_names = label_names
        self.shards = [np.memmap(path, record_type, "r").view(np.ndarray) for path in paths]
        self.offsets = np.cumsum([0] + [len(shard) for shard in self.shards])

    def draw_batch(self, batch_size):
        """Returns images and masks from 0 to 1, and a dictionary of label columns."""
        indices = torch.randint(int(self.offsets[-1]), (batch_size,)).numpy()
        shard_indices = np.searchsorted(self.offsets, indices, "right") - 1
        records = [
            self.shards[shard_index][index - self.offsets[shard_index]]
            for index, shard_index in zip(indices, shard_indices)
        ]
        images, masks, labels = (
            torch.from_numpy(np.stack([record[field] for record in records]))
            for field in ("image", "masks", "labels")
        )
        return images / 255, masks / 255, dict(zip(self.label_names, labels.T))


def draw_uniform(count, low, high):
    return torch.empty(count, 1, 1, 1).uniform_(low, high)


def apply_box_blur(images, radius):
    """Averages square images over a window that is clipped at their edges."""
    positions = torch.arange(images.shape[-1])
    window = ((positions[:, None] - positions).abs() <= radius).float()
    window /= window.sum(1, keepdim=True)
    return window @ images @ window.T


def normalize_contrast(images):
    """Matches normalizeContrast in core/src/antler/image.ts."""
    details = images - apply_box_blur(images, CONTRAST_RADIUS)
    return details / (apply_box_blur(details.abs(), CONTRAST_RADIUS) + CONTRAST_FLOOR)


def add_jpeg_artifacts(images):
    """Quantizes the cosine transform of each 8 x 8 block, more coarsely at high frequencies."""
    frequencies = torch.arange(8.0)
    block = torch.cos((2 * frequencies + 1) * frequencies[:, None] * math.pi / 16) / 2
    block[0] /= math.sqrt(2)
    block_count = images.shape[-1] // 8
    basis = torch.block_diag(*[block] * block_count)
    table = (1 + 0.5 * (frequencies + frequencies[:, None])).repeat(block_count, block_count)
    steps = table * draw_uniform(len(images), 0.004, 0.03)
    return basis.T @ ((basis @ images @ basis.T / steps).round() * steps) @ basis


def augment_tone(images):
    """Varies the contrast, the gamma, the evenness of the light and the compression."""
    count, _, height, width = images.shape
    light = 1 + torch.randn(count, 1, 6, 6) * draw_uniform(count, 0, 0.2)
    light = F.interpolate(light, (height, width), mode="bilinear")
    harsh = images[1::3]
    harsh += (harsh - apply_box_blur(harsh, 6)) * draw_uniform(len(harsh), 0, 1.3)
    gamma = draw_uniform(count, -0.35, 0.35).exp()
    images = ((images.clamp(min=1e-5).log() * gamma).exp() * light).clamp(0, 1)
    images[: count // 4] = add_jpeg_artifacts(images[: count // 4])
    return images
