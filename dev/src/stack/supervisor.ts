import { fork } from 'node:child_process';
import { ResourceStack } from '../resource-stack';
import { StartupError } from './startup-error';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const STOP_TIMEOUT_MS = 15_000;
const PARENT_POLL_INTERVAL_MS = 500;

export interface ChildOptions {
    /** Names the process in error messages. */
    name: string;
    scriptPath: string;
    args?: string[];
    cwd?: string;
    env: NodeJS.ProcessEnv;
}

/** Owns the servers and child processes of one command. */
export class Supervisor {
    readonly resources = new ResourceStack();
    private readonly controller = new AbortController();
    /** Aborts when a stop is requested. */
    readonly signal: AbortSignal = this.controller.signal;
    private failure: unknown;

    /** Only the first request counts, since stopping interrupts the steps that are under way. */
    requestStop(failure?: unknown): void {
        if (this.signal.aborted) return;
        this.failure = failure;
        this.controller.abort();
    }

    /** Starts a process that must keep running. Its exit stops the whole command. */
    startService(options: ChildOptions): void {
        void this.startChild(options).then((status) =>
            this.requestStop(new StartupError(`${options.name} stopped unexpectedly (${status}).`))
        );
    }

    /** Runs a process to its end, and rejects unless it succeeds. */
    async runTask(options: ChildOptions): Promise<void> {
        const status = await this.startChild(options);
        if (status !== 0) throw new StartupError(`${options.name} failed (${status}).`);
    }

    /** Calls `start`, waits for a stop signal or a failure, closes every resource and exits. */
    async runUntilStopped(start: () => Promise<void>): Promise<never> {
        const stopped = new Promise((resolve) => this.signal.addEventListener('abort', resolve));
        for (const signalName of STOP_SIGNALS) process.on(signalName, () => this.requestStop());
        if (process.env.npm_lifecycle_event) this.stopWithParent();

        await start().catch((error: unknown) => this.requestStop(error));
        await stopped;
        const { failure } = this;
        if (failure) console.error(failure instanceof StartupError ? failure.message : failure);
        await this.resources.close();
        process.exit(failure ? 1 : 0);
    }

    /** npm passes a signal to the script's shell, and some shells exit without passing it on. */
    private stopWithParent(): void {
        const parentId = process.ppid;
        setInterval(() => {
            if (process.ppid !== parentId) this.requestStop();
        }, PARENT_POLL_INTERVAL_MS);
    }

    /** Resolves to the child's exit code, or to the signal or error that ended it. */
    private startChild({
        scriptPath,
        args = [],
        cwd,
        env,
    }: ChildOptions): Promise<number | string> {
        this.signal.throwIfAborted();
        const child = fork(scriptPath, args, {
            cwd,
            env,
            execArgv: ['--require', require.resolve('./exit-with-parent')],
            stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
        });
        const exited = new Promise<number | string>((resolve) => {
            child.once('exit', (code, signalName) => resolve(code ?? String(signalName)));
            child.once('error', (error) => resolve(error.message));
        });
        this.resources.add({
            async close() {
                child.kill('SIGTERM');
                const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
                await exited;
                clearTimeout(killTimer);
            },
        });
        return exited;
    }
}
