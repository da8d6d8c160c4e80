import { valibotResolver } from '@hookform/resolvers/valibot'
import { useForm } from 'react-hook-form'

/** A form that submits the output of a valibot `schema`. `defaultValues` is read once. */
export function useSchemaForm(schema, defaultValues) {
  // FormLayout scrolls to the first error, which can be in a field that cannot take focus.
  return useForm({ defaultValues, resolver: valibotResolver(schema), shouldFocusError: false })
}
