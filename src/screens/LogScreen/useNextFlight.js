import { useState } from 'react'
import xor from 'lodash/xor'

import {
  NEW_FLIGHT_MUTATION_OPTIONS,
  useGetNextFlightQuery,
  useSaveFlightMutation,
} from '../../store/flights'
import { useSkipWhenUnfocused } from '../hooks/useSkipWhenUnfocused'

const EMPTY_CHOICE = { aircraftId: null, batteryIds: [] }

/** State that resets when the flight form adds a flight, and outlives a cancelled form. */
function useChoice() {
  const [choice, setChoice] = useState(EMPTY_CHOICE)
  const [, { isSuccess, requestId }] = useSaveFlightMutation(NEW_FLIGHT_MUTATION_OPTIONS)
  const [handledRequestId, setHandledRequestId] = useState(null)

  if (isSuccess && requestId !== handledRequestId) {
    setHandledRequestId(requestId)
    setChoice(EMPTY_CHOICE)
  }
  return [choice, setChoice]
}

/** The aircraft and batteries of the next flight. No battery is selected until it is tapped. */
export function useNextFlight() {
  const [choice, setChoice] = useChoice()
  const query = useGetNextFlightQuery(choice.aircraftId, useSkipWhenUnfocused())
  const { aircraft, lastFlight, activeBatteryIds = [] } = query.data ?? {}
  // A chosen battery can be archived or deleted from another tab.
  const batteryIds = choice.batteryIds.filter((id) => activeBatteryIds.includes(id))
  const [batteryId = null, secondBatteryId = null] = batteryIds

  return {
    query,
    batteryIds,
    references: { aircraftId: aircraft?.id, batteryId, secondBatteryId },

    chooseAircraft(aircraftId) {
      if (aircraftId !== aircraft.id) setChoice({ aircraftId, batteryIds: [] })
    },

    toggleBattery(id) {
      const maxCount = lastFlight?.secondBatteryId ? 2 : 1
      setChoice({ ...choice, batteryIds: xor(batteryIds, [id]).slice(-maxCount) })
    },

    clearBatteries: () => setChoice((current) => ({ ...current, batteryIds: [] })),
  }
}
