/** Runs a command-line tool. If it fails, prints the error's message and sets exit status 1. */
export function runCommand(main: () => void | Promise<void>): void {
    Promise.resolve()
        .then(main)
        .catch((error: unknown) => {
            console.error(error instanceof Error ? error.message : error);
            process.exitCode = 1;
        });
}
