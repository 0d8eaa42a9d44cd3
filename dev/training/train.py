"""Trains one network on rendered records, and writes its checkpoint beside them."""

import argparse
import time
from collections import Counter

import torch

import finder
import reader
from dataset import DATA_DIRECTORY
from muon import Muon

TASKS = {"finder": finder, "reader": reader}
BATCH_SIZE = 64
WARM_UP_STEP_COUNT = 50
DECAY_FRACTION = 0.7
CHECKPOINT_INTERVAL = 250


def parse_arguments():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=TASKS)
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--learning-rate", type=float, default=0.004)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--threads", type=int, default=1)
    parser.add_argument("--resume", action="store_true", help="start from the last checkpoint")
    return parser.parse_args()


def main():
    arguments = parse_arguments()
    torch.manual_seed(arguments.seed)
    torch.set_num_threads(arguments.threads)
    torch.set_flush_denormal(True)
    task = TASKS[arguments.network]
    dataset, network = task.load_dataset(), task.create_network()
    checkpoint_path = DATA_DIRECTORY / f"{arguments.network}.pt"
    if arguments.resume:
        network.load_state_dict(torch.load(checkpoint_path))

    kernels = [block.convolution.weight for block in network.blocks[1:]]
    others = [parameter for parameter in network.parameters() if parameter not in set(kernels)]
    optimizers = [Muon(kernels), torch.optim.AdamW(others, weight_decay=0, fused=True)]
    loss_sums = Counter()
    for step in range(1, arguments.steps + 1):
        remaining_fraction = 1 - step / (arguments.steps + 1)
        factor = min(step / WARM_UP_STEP_COUNT, 1, remaining_fraction / DECAY_FRACTION)
        losses = task.compute_losses(network, *dataset.draw_batch(BATCH_SIZE))
        network.zero_grad()
        sum(losses.values()).backward()
        for optimizer in optimizers:
            optimizer.param_groups[0]["lr"] = arguments.learning_rate * factor
            optimizer.step()
        loss_sums.update({name: loss.item() for name, loss in losses.items()})
        if step % CHECKPOINT_INTERVAL == 0:
            means = (f"{name} {total / CHECKPOINT_INTERVAL:.3f}" for name, total in loss_sums.items())
            print(f"step {step}, {time.process_time():.0f} CPU seconds:", *means, flush=True)
            loss_sums.clear()
        if step % CHECKPOINT_INTERVAL == 0 or step == arguments.steps:
            torch.save(network.state_dict(), checkpoint_path)


if __name__ == "__main__":
    main()
