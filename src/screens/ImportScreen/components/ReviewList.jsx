import { useMemo, useState } from 'react'
import { View } from 'react-native'
import xor from 'lodash/xor'
import { useTranslation } from 'react-i18next'

import { isEntryChecked } from '../../../domain/importPlan'
import { useFormatters } from '../../../i18n'
import { READABLE_COLUMN, SPACING, useStyles } from '../../../styles'
import { Banner, Button, SectionHeader, SettingRow } from '../../../ui'
import RecordList from '../../components/RecordList'
import SectionNote from '../../components/SectionNote'
import { flattenSections, listReviewSections } from '../listReviewSections'

import ErrorRow from './ErrorRow'
import ImportFlightRow from './ImportFlightRow'
import MappingRow from './MappingRow'
import ReductionRow from './ReductionRow'

const getRowType = (row) => row.type

export default function ReviewList({ session, onEditColumns, onEditMapping }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('import')
  const { formatNumber } = useFormatters()
  const [expandedNames, setExpandedNames] = useState([])
  const { review, plan, fileOptions, choices, setChoice } = session
  const rows = useMemo(
    () => flattenSections(listReviewSections(t, { review, plan, fileOptions }), expandedNames),
    [t, review, plan, fileOptions, expandedNames],
  )
  const toggleSection = (name) => setExpandedNames(xor(expandedNames, [name]))

  function renderHeader({ name, items, note, warning }) {
    const collapseAction = { label: t('showFewer'), onPress: () => toggleSection(name) }
    return (
      <View>
        <SectionHeader
          title={t(`sections.${name}`)}
          detail={name !== 'options' && formatNumber(items.length)}
          action={expandedNames.includes(name) && collapseAction}
        />
        {Boolean(note) && <SectionNote>{note}</SectionNote>}
        {warning && (
          <Banner tone="warning" icon="archive-outline" message={warning} style={styles.warning} />
        )}
      </View>
    )
  }

  function renderOption({ file, fileIndex, option, answer }) {
    const clearAnswer = () => session.setFileOption([fileIndex], option, undefined)
    return (
      <SettingRow
        title={t(`options.${option}`)}
        description={file.name}
        value={option === 'aircraftName' ? answer : answer && t(`answers.${answer}`)}
        onPress={option === 'fields' ? () => onEditColumns(fileIndex) : clearAnswer}
      />
    )
  }

  function renderRow({ item: { type, section, item } }) {
    switch (type) {
      case 'header':
        return renderHeader(section)
      case 'showAll':
        return (
          <Button
            variant="text"
            label={t('showAll', { count: section.items.length })}
            onPress={() => toggleSection(section.name)}
          />
        )
      case 'error':
        return (
          <ErrorRow
            error={item}
            onEditColumns={() => onEditColumns(item.fileIndex)}
            onOpenQuestion={() => session.setFilesSkipped([item.fileIndex], false)}
          />
        )
      case 'aircraft':
      case 'batteries':
        return (
          <MappingRow
            kind={type}
            name={item}
            mapping={plan.mapping}
            onPress={() => onEditMapping({ kind: type, name: item })}
          />
        )
      case 'reduction':
        return (
          <ReductionRow
            reduction={item}
            onChange={(isEnabled) => setChoice('reductions', item.aircraft.id, isEnabled)}
          />
        )
      case 'option':
        return renderOption(item)
      default:
        return (
          <ImportFlightRow
            entry={item}
            mapping={plan.mapping}
            isChecked={isEntryChecked(item, choices)}
            onChange={(isChecked) => setChoice('checkedByKey', item.key, isChecked)}
          />
        )
    }
  }

  const count = plan.duplicates.length
  const duplicatesKey = plan.entries.length > 0 ? 'review.duplicates' : 'review.nothingNew'

  return (
    <View style={styles.column}>
      <RecordList
        data={rows}
        getItemType={getRowType}
        renderItem={renderRow}
        ListHeaderComponent={
          count > 0 ? <Banner message={t(duplicatesKey, { count })} style={styles.notice} /> : null
        }
      />
    </View>
  )
}

function createStyles() {
  return {
    column: { ...READABLE_COLUMN, flex: 1 },
    notice: { marginHorizontal: SPACING.lg, marginTop: SPACING.lg },
    warning: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  }
}
