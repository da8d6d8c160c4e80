import { useTranslation } from 'react-i18next'

import { createBatteryFormSchema } from '../../../domain/formSchemas'
import { BATTERY_CHEMISTRIES, MAX_TEXT_LENGTH } from '../../../domain/schemas'
import { DateField, FieldRow } from '../../../ui'
import ChoiceField from '../forms/ChoiceField'
import FormField from '../forms/FormField'
import FormScreen from '../forms/FormScreen'
import NotesField from '../forms/NotesField'
import { useSchemaForm } from '../forms/useSchemaForm'

/** `battery` holds the initial values, all optional. `onSubmit` is that of `FormScreen`. */
export default function BatteryForm({ title, battery = {}, onSubmit }) {
  const { t } = useTranslation('batteries')
  const form = useSchemaForm(createBatteryFormSchema(battery.flightCount ?? 0), {
    label: battery.label ?? '',
    cells: String(battery.cells ?? ''),
    capacityMah: String(battery.capacityMah ?? ''),
    chemistry: battery.chemistry ?? 'LiPo',
    cycleOffset: String(battery.cycleCount ?? ''),
    purchaseDate: battery.purchaseDate ?? null,
    notes: battery.notes ?? '',
  })

  return (
    <FormScreen title={title} form={form} submitLabel={t('form.save')} onSubmit={onSubmit}>
      <FormField
        name="label"
        label={t('form.label')}
        placeholder={t('form.labelPlaceholder')}
        maxLength={MAX_TEXT_LENGTH.batteryLabel}
        autoFocus={!battery.label}
        autoCorrect={false}
        returnKeyType="next"
      />
      <FieldRow>
        <FormField
          name="cells"
          label={t('form.cells')}
          unit="S"
          inputMode="numeric"
          returnKeyType="next"
        />
        <FormField name="capacityMah" label={t('form.capacity')} unit="mAh" inputMode="numeric" />
      </FieldRow>
      <FormField
        name="chemistry"
        component={ChoiceField}
        label={t('form.chemistry')}
        options={BATTERY_CHEMISTRIES.map((value) => ({ value, label: t(`chemistries.${value}`) }))}
      />
      <FormField
        name="cycleOffset"
        label={t('form.cycles')}
        hint={t('form.cyclesHint')}
        placeholder="0"
        inputMode="numeric"
      />
      <FormField name="purchaseDate" component={DateField} label={t('purchaseDate')} isClearable />
      <NotesField placeholder={t('form.notesPlaceholder')} />
    </FormScreen>
  )
}
