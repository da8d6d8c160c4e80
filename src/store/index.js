export { createStore } from './createStore'
export { serializeError, toThunk, useBoundUseCase } from './useCase'
