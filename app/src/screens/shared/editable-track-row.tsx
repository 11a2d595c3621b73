import { useTranslation } from 'react-i18next';
import { DragHandle, useMoveActions } from '../../ui/drag-list';
import { SwipeableRow } from '../../ui/swipeable-row';
import { ItemRow, type ItemRowProps } from './item-row';

interface EditableTrackRowProps extends ItemRowProps {
  index: number;
  rowCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

/** A row of a `DragList` that can be dragged and swiped away. */
export function EditableTrackRow({ index, rowCount, onMove, onRemove, ...rowProps }: EditableTrackRowProps) {
  const { t } = useTranslation();
  const moveActions = useMoveActions(index, rowCount, onMove);
  return (
    <SwipeableRow actionLabel={t('common.remove')} onAction={onRemove}>
      <ItemRow
        {...rowProps}
        trailing={<DragHandle />}
        screenReaderActions={[...moveActions, { label: t('common.remove'), onActivate: onRemove }]}
      />
    </SwipeableRow>
  );
}
