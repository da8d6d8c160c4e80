import { useCallback } from 'react'
import { useDispatch } from 'react-redux'

import { AppError } from '../domain/AppError'

/**
 * A use case is an asynchronous function `(context, argument)`.
 *
 * @typedef {object} UseCaseContext
 * @property {import('../ServicesContext').Services} services
 * @property {ReturnType<import('../repository').createRepository>} repository
 * @property {import('i18next').i18n} i18n
 * @property {Function} dispatch
 * @property {Function} getState
 */

/** Any error other than an `AppError` gets the code `unexpected`. */
export function serializeError(error) {
  return error instanceof AppError
    ? { code: error.code, message: error.message, details: error.details }
    : { code: 'unexpected', message: String(error?.message ?? error), details: {} }
}

/** Adapts a use case to the `queryFn` of an RTK Query endpoint. */
export function toQueryFn(execute) {
  return async (argument, { dispatch, getState, extra }) => {
    try {
      return { data: (await execute({ ...extra, dispatch, getState }, argument)) ?? null }
    } catch (error) {
      return { error: serializeError(error) }
    }
  }
}

export function toThunk(execute, argument) {
  return (dispatch, getState, extra) => execute({ ...extra, dispatch, getState }, argument)
}

/**
 * Binds a use case to the store, for arguments and results that do not belong in Redux: progress
 * callbacks, file contents and whole logbooks.
 */
export function useBoundUseCase(execute) {
  const dispatch = useDispatch()
  return useCallback((argument) => dispatch(toThunk(execute, argument)), [dispatch, execute])
}
