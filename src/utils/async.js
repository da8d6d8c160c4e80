export function ignoreError() {}

/** Returns `enqueue(operation)`, which runs asynchronous operations one at a time, in call order. */
export function createSerialQueue() {
  let tail = Promise.resolve()
  return function enqueue(operation) {
    const result = tail.then(operation)
    tail = result.then(ignoreError, ignoreError)
    return result
  }
}

/** Resolves `timeoutValue` if `promise` is still pending after `timeoutMs`. Does not cancel it. */
export function raceWithTimeout(promise, timeoutMs, timeoutValue) {
  let timeoutId
  const timeout = new Promise((resolve) => {
    timeoutId = setTimeout(resolve, timeoutMs, timeoutValue)
  })
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timeoutId))
}

/** Lets pending renders and touch events run between two chunks of a long operation. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0))
}
