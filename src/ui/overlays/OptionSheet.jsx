import OptionRow from './OptionRow'
import Sheet from './Sheet'

/**
 * A single choice, or a list of actions if `value` is undefined. A press calls `onClose` and then
 * `onSelect` with the option's value, so `onSelect` can open another overlay.
 */
export default function OptionSheet({ isOpen, title, options, value, onSelect, onClose }) {
  function selectOption(option) {
    onClose()
    onSelect(option.value)
  }

  return (
    <Sheet isOpen={isOpen} title={title} isPadded={false} onClose={onClose}>
      {options.map((option) => (
        <OptionRow
          key={String(option.value)}
          option={option}
          isSelected={value === undefined ? undefined : option.value === value}
          onPress={() => selectOption(option)}
        />
      ))}
    </Sheet>
  )
}
