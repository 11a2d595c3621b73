import type { ViewProps } from 'react-native';

/** Makes a view a control that screen readers adjust with a swipe. `onAdjust` receives 1 or -1. */
export function getAdjustableProps(label: string, valueText: string, onAdjust: (direction: number) => void): ViewProps {
  return {
    accessible: true,
    // iOS does not map `role="slider"` to its adjustable trait.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: (event) => onAdjust(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
