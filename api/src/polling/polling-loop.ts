/** Calls `poll` repeatedly, never concurrently, with a pause of `intervalMs` between calls. */
export class PollingLoop {
    private isStopped = false;
    private isPollRequested = false;
    private endPause?: () => void;
    private completion?: Promise<void>;

    constructor(
        private readonly intervalMs: number,
        private readonly poll: () => Promise<void>,
        private readonly onError: (error: unknown) => void
    ) {}

    start(): void {
        this.completion = this.pollUntilStopped();
    }

    /** Skips the current or the next pause. */
    requestPoll(): void {
        this.isPollRequested = true;
        this.endPause?.();
    }

    /** Resolves once the last call to `poll` has settled. */
    async stop(): Promise<void> {
        this.isStopped = true;
        this.requestPoll();
        await this.completion;
    }

    private async pollUntilStopped(): Promise<void> {
        while (!this.isStopped) {
            this.isPollRequested = false;
            await this.poll().catch(this.onError);
            if (!this.isPollRequested) await this.pause();
        }
    }

    private pause(): Promise<void> {
        return new Promise((resolve) => {
            const timer = setTimeout(resolve, this.intervalMs);
            this.endPause = () => {
                clearTimeout(timer);
                resolve();
            };
        });
    }
}
