import { useState } from 'react'
import xor from 'lodash/xor'

import { useGetNextFlightQuery } from '../../store/flights'
import { createId } from '../../utils/createId'
import { useSkipWhenUnfocused } from '../hooks/useSkipWhenUnfocused'

// The id belongs to the choice, so two presses that precede the next render write one flight.
const createEmptyChoice = () => ({ flightId: createId(), aircraftId: null, batteryIds: [] })

/** The aircraft and batteries of the next flight. No battery is selected until it is tapped. */
export function useNextFlight() {
  const [choice, setChoice] = useState(createEmptyChoice)
  const query = useGetNextFlightQuery(choice.aircraftId, useSkipWhenUnfocused())
  const { aircraft, lastFlight, activeBatteryIds = [] } = query.data ?? {}
  // A chosen battery can be archived or deleted from another tab.
  const batteryIds = choice.batteryIds.filter((id) => activeBatteryIds.includes(id))

  return {
    query,
    flightId: choice.flightId,
    batteryIds,

    chooseAircraft: (aircraftId) => setChoice({ ...createEmptyChoice(), aircraftId }),

    toggleBattery(id) {
      const maxCount = lastFlight?.secondBatteryId ? 2 : 1
      setChoice({ ...choice, batteryIds: xor(batteryIds, [id]).slice(-maxCount) })
    },

    /** Returns the chosen ids and clears them, so that the next flight never inherits a pack. */
    consumeChoice() {
      setChoice(createEmptyChoice())
      const [batteryId = null, secondBatteryId = null] = batteryIds
      return { aircraftId: aircraft.id, batteryId, secondBatteryId }
    },
  }
}
