import { createContext, useContext, useEffect, useRef, useState } from 'react'
import { AccessibilityInfo } from 'react-native'

import minBy from 'lodash/minBy'

import { SPACING, useTheme } from '../../styles'

/** The set of `{ fieldRef, error }` for the invalid fields of the enclosing form. */
export const InvalidFieldsContext = createContext(null)

/** Registers a field with its form while it has an `error`. Returns the ref for its root view. */
export function useInvalidFieldRef(error) {
  const invalidFields = useContext(InvalidFieldsContext)
  const fieldRef = useRef(null)

  useEffect(() => {
    if (!error || !invalidFields) return undefined
    const field = { fieldRef, error }
    invalidFields.add(field)
    return () => invalidFields.delete(field)
  }, [error, invalidFields])

  return fieldRef
}

function measureField({ fieldRef, error }, contentView) {
  return new Promise((resolve) => {
    fieldRef.current.measureLayout(contentView, (_left, top) => resolve({ error, top }))
  })
}

/** Scrolls to the topmost invalid field and announces its error when `submitCount` changes. */
export function useScrollToError(submitCount) {
  const { isReducedMotion } = useTheme()
  const [invalidFields] = useState(() => new Set())
  const scrollViewRef = useRef(null)
  const contentRef = useRef(null)

  useEffect(() => {
    if (submitCount === 0 || invalidFields.size === 0) return
    const measurements = [...invalidFields].map((field) => measureField(field, contentRef.current))
    Promise.all(measurements).then((fields) => {
      const { error, top } = minBy(fields, 'top')
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, top - SPACING.lg),
        animated: !isReducedMotion,
      })
      AccessibilityInfo.announceForAccessibility(error)
    })
  }, [submitCount, invalidFields, isReducedMotion])

  return { invalidFields, scrollViewRef, contentRef }
}
