import { createStore, toThunk } from '../src/store'
import { finishStartUp, startApp } from '../src/store/lifecycle'

/** Launches the store without screens. `runUseCase(execute, argument)` calls a use case on it. */
export async function startStore(services) {
  const store = createStore(services)
  const runUseCase = (execute, argument) => store.dispatch(toThunk(execute, argument))
  await runUseCase(startApp)
  await runUseCase(finishStartUp)
  return { store, runUseCase }
}
