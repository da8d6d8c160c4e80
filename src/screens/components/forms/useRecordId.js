import { useState } from 'react'

import { createId } from '../../../utils/createId'

/** A new record gets its id when its form opens, so that saving twice writes one record. */
export function useRecordId(existingId) {
  const [id] = useState(() => existingId ?? createId())
  return id
}
