import { createContext, Fragment, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { AppText } from './app-text';
import type { LabeledAction } from './banner';
import { Button } from './button';
import { DARK_PALETTE } from './palette';
import { MAX_CONTENT_WIDTH, PaletteContext, RADIUS, SPACING } from './theme';

const MIN_DURATION_MS = 3000;
const READING_MS_PER_CHARACTER = 70;
const ACTION_DURATION_MS = 8000;
/** Clears the tab bar and the mini player. */
const BOTTOM_OFFSET = 132;

export interface Toast {
  message: string;
  action?: LabeledAction;
}

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

export function useShowToast(): (toast: Toast) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);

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

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

/** iOS presents modals above the root view, so a toast needs its own window to cover them. */
function IosOverlay({ children }: { children: ReactNode }) {
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

const Overlay = Platform.OS === 'ios' ? IosOverlay : Fragment;

function ToastView({ toast: { message, action }, onDismiss }: { toast: Toast; onDismiss: () => void }) {
  const insets = useSafeAreaInsets();

  function handleAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Overlay>
      <PaletteContext value={DARK_PALETTE}>
        <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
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
