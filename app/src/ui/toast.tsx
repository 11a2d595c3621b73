import { useIsFocused } from '@react-navigation/native';
import { createContext, Fragment, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { AppText } from './app-text';
import type { LabeledAction } from './banner';
import { Button } from './button';
import { DARK_PALETTE } from './palette';
import { MAX_CONTENT_WIDTH, PaletteContext, RADIUS, SPACING } from './theme';
import { useWindowLayout } from './use-window-layout';

const MIN_DURATION_MS = 3000;
const READING_MS_PER_CHARACTER = 70;
const ACTION_DURATION_MS = 8000;
const TAB_BAR_HEIGHT = 56;
const MINI_PLAYER_CLEARANCE = 76;
/** The mini player grows by about this factor at the largest text size. */
const MAX_CLEARANCE_SCALE = 1.4;
/** Clears a header. */
const TOP_OFFSET = 60;

export interface Toast {
  message: string;
  action?: LabeledAction;
  /** Dismisses the toast early. */
  signal?: AbortSignal;
}

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

export function useShowToast(): (toast: Toast) => void {
  return use(ToastContext);
}

const SetToastAtTopContext = createContext<(isAtTop: boolean) => void>(() => undefined);

/** Moves toasts to the top while the calling screen, whose controls they would cover, is focused. */
export function useToastAtTop(): void {
  const setIsAtTop = use(SetToastAtTopContext);
  const isFocused = useIsFocused();
  useEffect(() => {
    setIsAtTop(isFocused);
    return () => setIsAtTop(false);
  }, [isFocused, setIsAtTop]);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [isAtTop, setIsAtTop] = useState(false);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = Math.max(
      toast.message.length * READING_MS_PER_CHARACTER,
      toast.action ? ACTION_DURATION_MS : MIN_DURATION_MS,
    );
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const showToast = useCallback((newToast: Toast) => {
    setToast(newToast);
    newToast.signal?.addEventListener('abort', () =>
      setToast((shownToast) => (shownToast === newToast ? null : shownToast)),
    );
  }, []);

  return (
    <ToastContext value={showToast}>
      <SetToastAtTopContext value={setIsAtTop}>{children}</SetToastAtTopContext>
      {toast && <ToastView toast={toast} isAtTop={isAtTop} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

/** iOS presents modals above the root view, so a toast needs its own window to cover them. */
function IosOverlay({ children }: { children: ReactNode }) {
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

const Overlay = Platform.OS === 'ios' ? IosOverlay : Fragment;

interface ToastViewProps {
  toast: Toast;
  isAtTop: boolean;
  onDismiss: () => void;
}

function ToastView({ toast: { message, action }, isAtTop, onDismiss }: ToastViewProps) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useWindowLayout().hasSideNavigation ? 0 : TAB_BAR_HEIGHT;
  const bottom =
    insets.bottom +
    tabBarHeight +
    MINI_PLAYER_CLEARANCE * Math.min(useWindowDimensions().fontScale, MAX_CLEARANCE_SCALE);

  function handleAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Overlay>
      <PaletteContext value={DARK_PALETTE}>
        <View style={[styles.container, isAtTop ? { top: insets.top + TOP_OFFSET } : { bottom }]}>
          <View style={[styles.toast, !action && styles.passive]}>
            <AppText variant="label" style={styles.message}>
              {message}
            </AppText>
            {action && <Button variant="text" label={action.label} onPress={handleAction} />}
          </View>
        </View>
      </PaletteContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: DARK_PALETTE.border,
    backgroundColor: DARK_PALETTE.elevated,
    boxShadow: '0 6px 20px #00000040',
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
});
