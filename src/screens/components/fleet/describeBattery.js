import { joinDetails } from '../../../utils/text'

/** "4S" */
export function formatCellCount({ cells }) {
  return `${cells}S`
}

/** "LiPo · 2,200 mAh" */
export function describeBattery(t, { chemistry, capacityMah }) {
  return joinDetails(
    t(`batteries:chemistries.${chemistry}`),
    t('batteries:capacity', { capacityMah }),
  )
}
