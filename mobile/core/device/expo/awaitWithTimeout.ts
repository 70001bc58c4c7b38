/** Settles as `promise` does, or rejects after `timeoutMs`. The native call itself goes on. */
export function awaitWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`timeoutMs ${timeoutMs} elapsed`)), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
