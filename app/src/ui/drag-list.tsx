import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedScrollHandler } from 'react-native-reanimated';
import ReorderableList, { type ReorderableListProps, useReorderableDrag } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { usePalette } from './theme';
import type { ScreenReaderAction } from './touchable';

const DRAG_ACTIVATION_OFFSET = 8;

interface DragListProps<Row> extends Omit<ReorderableListProps<Row>, 'panGesture' | 'onScroll'> {
  onScroll?: (offset: number) => void;
}

/** The library types `panGesture` with a name that Gesture Handler 3 has given to its new API, so it is omitted here. */
const UntypedGestureList: <Row>(props: Omit<ReorderableListProps<Row>, 'panGesture'>) => ReactNode = ReorderableList;

/** A list whose rows move by their `DragHandle`. */
export function DragList<Row>({ onScroll, ...listProps }: DragListProps<Row>) {
  // Only vertical movement starts a drag, which leaves horizontal movement to a row's swipe action.
  const [gestureProps] = useState(() => ({
    panGesture: Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_OFFSET, DRAG_ACTIVATION_OFFSET]),
  }));
  const scrollHandler = useAnimatedScrollHandler((event) => {
    'worklet';
    if (onScroll) {
      scheduleOnRN(onScroll, event.contentOffset.y);
    }
  });
  return <UntypedGestureList onScroll={scrollHandler} {...gestureProps} {...listProps} />;
}

/** Hidden from screen readers, which get `useMoveActions` instead. */
export function DragHandle() {
  const startDrag = useReorderableDrag();
  return (
    <Pressable aria-hidden testID="drag-handle" onPressIn={startDrag} style={styles.handle}>
      <GripHorizontal size={20} color={usePalette().secondaryText} />
    </Pressable>
  );
}

export function useMoveActions(
  index: number,
  rowCount: number,
  onMove: (targetIndex: number) => void,
): ScreenReaderAction[] {
  const { t } = useTranslation();
  return [
    ...(index > 0 ? [{ label: t('common.moveUp'), onActivate: () => onMove(index - 1) }] : []),
    ...(index < rowCount - 1 ? [{ label: t('common.moveDown'), onActivate: () => onMove(index + 1) }] : []),
  ];
}

const styles = StyleSheet.create({
  handle: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', width: 52 },
});
