"""Muon: momentum whose update is orthogonalized for each kernel.

torch.optim.Muon takes only matrices and computes in bfloat16, which many CPUs emulate slowly.
"""

import torch

MOMENTUM = 0.92
WEIGHT_DECAY = 0.05
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 4
# Gives updates the root mean square of AdamW's, so that both share one learning rate.
UPDATE_SCALE = 0.2


def orthogonalize_rows(matrix):
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = matrix @ matrix.T
        matrix = linear * matrix + (cubic * gram + quintic * gram @ gram) @ matrix
    return matrix


class Muon(torch.optim.Optimizer):
    def __init__(self, kernels):
        super().__init__(kernels, {"lr": 0})

    @torch.no_grad()
    def step(self):
        for group in self.param_groups:
            for kernel in group["params"]:
                velocity = self.state[kernel].setdefault("velocity", torch.zeros_like(kernel))
                velocity.mul_(MOMENTUM).add_(kernel.grad)
                update = orthogonalize_rows((kernel.grad + MOMENTUM * velocity).flatten(1))
                step_size = group["lr"] * UPDATE_SCALE * max(update.shape) ** 0.5
                kernel.mul_(1 - group["lr"] * WEIGHT_DECAY)
                kernel.sub_(update.view(kernel.shape), alpha=step_size)
