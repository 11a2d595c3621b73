import { useTranslation } from 'react-i18next';
import { DragHandle, useMoveActions } from '../../../ui/drag-list';
import { SwipeableRow } from '../../../ui/swipeable-row';
import { ItemRow, type ItemRowProps } from './item-row';

interface EditableTrackRowProps extends ItemRowProps {
  index: number;
  rowCount: number;
  isEditable?: boolean;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

/** A row of a `DragList` that can be dragged and swiped away. */
export function EditableTrackRow({
  index,
  rowCount,
  isEditable = true,
  onMove,
  onRemove,
  ...rowProps
}: EditableTrackRowProps) {
  const { t } = useTranslation();
  const moveActions = useMoveActions(index, rowCount, onMove);
  const editProps = {
    trailing: <DragHandle />,
    screenReaderActions: [...moveActions, { label: t('common.remove'), onActivate: onRemove }],
  };
  return (
    <SwipeableRow actionLabel={t('common.remove')} onAction={onRemove} isEnabled={isEditable}>
      <ItemRow {...rowProps} {...(isEditable && editProps)} />
    </SwipeableRow>
  );
}
