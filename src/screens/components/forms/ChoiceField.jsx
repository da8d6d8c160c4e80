import { Chip, ChipRow, Field } from '../../../ui'

/** One of `options`, which is `[{ value, label }]`. */
export default function ChoiceField({ label, options, value, onChange }) {
  return (
    <Field label={label}>
      <ChipRow wrap>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            icon={null}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  )
}
