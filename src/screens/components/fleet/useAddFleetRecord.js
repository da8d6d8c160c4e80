import { useNavigation } from '@react-navigation/native'

import { useBoundUseCase } from '../../../store'
import { getAvailableSlotCount } from '../../../store/fleet'
import { useRequirePremium } from '../premium/PremiumGateProvider'

import { FLEET_KINDS } from './fleetKinds'

/** Returns a function that opens the form for a new record, or the limit sheet at the free limit. */
export function useAddFleetRecord(kind) {
  const navigation = useNavigation()
  const requirePremium = useRequirePremium()
  const readAvailableSlotCount = useBoundUseCase(getAvailableSlotCount)

  return async function addRecord() {
    // If the count fails, the form opens anyway: saving enforces the limit too.
    const isAtLimit = (await readAvailableSlotCount(kind).catch(() => null)) === 0
    if (!isAtLimit || (await requirePremium(kind)))
      navigation.navigate(FLEET_KINDS[kind].formScreen)
  }
}
