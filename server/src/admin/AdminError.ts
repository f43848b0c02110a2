/** A failure that the admin can correct. Its message is printed without a stack trace. */
export class AdminError extends Error {}
