import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_OFFSET = 12;
const CLOSE_DISTANCE = 140;
const CLOSE_VELOCITY = 900;

/** Moves a screen down with the finger, and calls `onClose` after a long or fast swipe. */
export function useSwipeToClose(onClose: () => void) {
  const translationY = useSharedValue(0);
  const gesture = usePanGesture({
    activeOffsetY: ACTIVATION_OFFSET,
    onUpdate: (event) => {
      'worklet';
      translationY.set(Math.max(event.translationY, 0));
    },
    onDeactivate: (event) => {
      'worklet';
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      } else {
        translationY.set(withTiming(0));
      }
    },
  });
  return { gesture, style: useAnimatedStyle(() => ({ transform: [{ translateY: translationY.get() }] })) };
}
