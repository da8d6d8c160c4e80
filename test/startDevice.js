import { createDevice } from './createDevice'
import { startStore } from './startStore'

/** Seeds a fake device with the `options` of `createDevice`, and launches the store on it. */
export async function startDevice(options) {
  const device = await createDevice(options)
  return { ...device, ...(await startStore(device.services)) }
}
