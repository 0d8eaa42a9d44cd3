"""Trains one network on rendered records, and writes its checkpoint beside them."""

import argparse
import time
from functools import partial
from multiprocessing import Value
from statistics import mean

import torch

import finder
import reader
from dataset import get_checkpoint_path
from muon import Muon

TASKS = {"finder": finder, "reader": reader}
BATCH_SIZE = 64
WARM_UP_STEP_COUNT = 50
DECAY_FRACTION = 0.7
REPORT_INTERVAL = 250


def parse_arguments():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=TASKS)
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--learning-rate", type=float, default=0.004)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--workers", type=int, default=1, help="only 1 is deterministic")
    parser.add_argument("--resume", action="store_true", help="start from the last checkpoint")
    return parser.parse_args()


def claim_step(step_counter):
    with step_counter.get_lock():
        step_counter.value += 1
        return step_counter.value


def train_network(network, arguments, step_counter, worker_index):
    torch.manual_seed(arguments.seed + worker_index)
    torch.set_flush_denormal(True)
    task = TASKS[arguments.network]
    dataset = task.load_dataset()
    kernels = [block.convolution.weight for block in network.blocks[1:]]
    others = [parameter for parameter in network.parameters() if parameter not in set(kernels)]
    optimizers = [Muon(kernels), torch.optim.AdamW(others, weight_decay=0, fused=True)]
    loss_history = []
    while (step := claim_step(step_counter)) <= arguments.steps:
        remaining_fraction = 1 - step / (arguments.steps + 1)
        factor = min(step / WARM_UP_STEP_COUNT, 1, remaining_fraction / DECAY_FRACTION)
        losses = task.compute_losses(network, *dataset.draw_batch(BATCH_SIZE))
        network.zero_grad()
        sum(losses.values()).backward()
        for optimizer in optimizers:
            optimizer.param_groups[0]["lr"] = arguments.learning_rate * factor
            optimizer.step()
        loss_history.append({name: loss.item() for name, loss in losses.items()})
        if step % REPORT_INTERVAL == 0:
            means = (f"{name} {mean(row[name] for row in loss_history):.3f}" for name in losses)
            print(f"step {step}:", *means, flush=True)
            loss_history.clear()
            torch.save(network.state_dict(), get_checkpoint_path(arguments.network))


def main():
    arguments = parse_arguments()
    torch.manual_seed(arguments.seed)
    torch.set_num_threads(1)
    network = TASKS[arguments.network].create_network()
    if arguments.resume:
        network.load_state_dict(torch.load(get_checkpoint_path(arguments.network)))
    # Hogwild: workers update shared weights without locks, so a busy core stalls no other.
    torch.multiprocessing.start_processes(
        partial(train_network, network.share_memory(), arguments, Value("i", 0)),
        nprocs=arguments.workers,
        start_method="fork",
    )
    torch.save(network.state_dict(), get_checkpoint_path(arguments.network))


if __name__ == "__main__":
    main()
