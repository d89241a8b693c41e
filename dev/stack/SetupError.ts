/** A missing prerequisite. The message names the remedy and is shown without a stack trace. */
export class SetupError extends Error {}
