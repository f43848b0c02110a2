/** Rejects when `operation` has not settled after `timeoutMs`. The operation is not cancelled. */
export function rejectOnTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`operation timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
