/** Settles like `promise`, or resolves to `timeoutValue` after `timeoutMs`. `promise` goes on. */
export function resolveWithin<Value, TimeoutValue>(
  promise: Promise<Value>,
  timeoutMs: number,
  timeoutValue: TimeoutValue,
): Promise<Value | TimeoutValue> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(timeoutValue), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
