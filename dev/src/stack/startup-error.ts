/** A start-up failure whose message says what to do, so it is printed without a stack trace. */
export class StartupError extends Error {}
