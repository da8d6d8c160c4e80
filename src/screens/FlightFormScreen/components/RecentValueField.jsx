import { useTranslation } from 'react-i18next'

import { MAX_TEXT_LENGTH } from '../../../domain/schemas'
import { useListRecentValuesQuery } from '../../../store/flights'
import { Chip, ChipRow, TextField } from '../../../ui'

/** The text field for `site` or `conditions`, with a chip for each recent distinct value. */
export default function RecentValueField({ field, value, onChange, error }) {
  const { t } = useTranslation('flights')
  const { data: recentValues = [] } = useListRecentValuesQuery(field)

  return (
    <TextField
      label={t(`fields.${field}`)}
      placeholder={t(`form.placeholders.${field}`)}
      maxLength={MAX_TEXT_LENGTH[field]}
      returnKeyType="next"
      value={value}
      onChange={onChange}
      error={error}
    >
      {recentValues.length > 0 && (
        <ChipRow>
          {recentValues.map((recentValue) => (
            <Chip
              key={recentValue}
              icon={null}
              label={recentValue}
              isSelected={recentValue === value}
              onPress={() => onChange(recentValue === value ? '' : recentValue)}
            />
          ))}
        </ChipRow>
      )}
    </TextField>
  )
}
