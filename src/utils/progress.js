import { yieldToEventLoop } from './async'

const CHUNK_SIZE = 400
const MAX_BLOCKING_MS = 24

/**
 * Returns the asynchronous `reportProgress(fraction)`. It yields to the event loop by elapsed time,
 * because a timer for each of thousands of small steps would take longer than the work.
 */
export function createProgressReporter(onProgress) {
  let lastYieldMs = Date.now()
  return async function reportProgress(fraction) {
    onProgress?.(fraction)
    if (Date.now() - lastYieldMs < MAX_BLOCKING_MS) return
    await yieldToEventLoop()
    lastYieldMs = Date.now()
  }
}

/** A reporter for the phase that covers `startFraction` to `endFraction` of an operation. */
export function scaleProgress(reportProgress, startFraction, endFraction) {
  return (fraction) => reportProgress(startFraction * (1 - fraction) + endFraction * fraction)
}

export async function processInChunks(items, reportProgress, processChunk, chunkSize = CHUNK_SIZE) {
  for (let index = 0; index < items.length; index += chunkSize) {
    await processChunk(items.slice(index, index + chunkSize))
    await reportProgress(Math.min(1, (index + chunkSize) / items.length))
  }
}
