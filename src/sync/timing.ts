/** How long an action waits for Undo before it is sent. */
export const HOLD_MS = 5000;

/** The pauses after the first, second and third failed attempt. The fourth is the last. */
export const RETRY_MS = [5000, 30_000, 120_000];

/** The socket normally says when to pull; polling covers the times it cannot. */
export const POLL_MS = 30_000;
export const POLL_UNREACHABLE_MS = 10_000;

/** Items that follow one another this closely go without a pull before each. */
export const BURST_MS = 1000;
