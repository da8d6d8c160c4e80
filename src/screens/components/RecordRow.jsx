import { Avatar, HighlightedText, ListRow } from '../../ui'

/**
 * A `ListRow` whose handlers receive `id`, so that a memoized row can share them with its siblings.
 * It marks `searchQuery` in the title, and a check mark replaces `leading` while it is selected.
 */
export default function RecordRow({
  id,
  title,
  searchQuery,
  leading,
  isSelected,
  onPress,
  onLongPress,
  ...rowProps
}) {
  return (
    <ListRow
      leading={isSelected ? <Avatar icon="check" tone="selected" /> : leading}
      title={
        searchQuery ? (
          <HighlightedText
            text={title}
            query={searchQuery}
            variant="bodyStrong"
            color="onSurface"
          />
        ) : (
          title
        )
      }
      isSelected={isSelected}
      onPress={() => onPress(id)}
      onLongPress={onLongPress && (() => onLongPress(id))}
      {...rowProps}
    />
  )
}
