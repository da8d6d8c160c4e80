import { View } from 'react-native'
import { useTranslation } from 'react-i18next'

import { RECORD_TYPES } from '../../../formats/backup'
import { useFormatters } from '../../../i18n'
import { SPACING, useStyles } from '../../../styles'
import { Card, Text } from '../../../ui'
import { joinSpokenParts } from '../../../utils/text'

/** One row per record type. Each of `columns` has a `title` and `recordCounts` by type. */
export default function RecordCountTable({ columns }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('backup')
  const { formatNumber } = useFormatters()

  function describeRow(type) {
    const cells = columns.map(
      ({ title, recordCounts }) => `${title} ${formatNumber(recordCounts[type])}`,
    )
    return joinSpokenParts(t(`recordTypes.${type}`), ...cells)
  }

  return (
    <Card isPadded={false}>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        {columns.map(({ title }) => (
          <Text key={title} variant="label" color="onSurfaceVariant" style={styles.cell}>
            {title}
          </Text>
        ))}
      </View>
      {RECORD_TYPES.map((type) => (
        <View
          key={type}
          accessible
          aria-label={describeRow(type)}
          style={[styles.row, styles.divider]}
        >
          <Text style={styles.name}>{t(`recordTypes.${type}`)}</Text>
          {columns.map(({ title, recordCounts }) => (
            <Text key={title} variant="figure" style={styles.cell}>
              {formatNumber(recordCounts[type])}
            </Text>
          ))}
        </View>
      ))}
    </Card>
  )
}

function createStyles({ colors, sizeClass: { isLargeText, isWide } }) {
  return {
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
    },
    divider: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
    name: isLargeText && !isWide ? { width: '100%' } : { flex: 1.4 },
    cell: { flex: 1, textAlign: 'right' },
  }
}
