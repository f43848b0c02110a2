/** A fault in the developer's setup. Its message says what to do and is printed without a stack. */
export class SetupError extends Error {
  override name = 'SetupError';
}
