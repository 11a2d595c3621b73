import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { INDEX_LETTERS } from '../../features/library/list-queries';
import { getAdjustableProps } from '../../ui/adjustable-props';
import { AppText } from '../../ui/app-text';
import { RADIUS, SPACING, TEXT_STYLES, usePalette } from '../../ui/theme';
import { clampNumber } from '../../utilities/clamp-number';
import { useServices } from '../shared/context/services-context';

const MAX_HEIGHT = 480;

interface LetterIndexProps {
  letter: string | null;
  isDescending: boolean;
  onSelect: (letter: string) => void;
}

/** The A-Z strip. A touch previews a letter, and its release jumps there. */
export function LetterIndex({ letter, isDescending, onSelect }: LetterIndexProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { systemUi } = useServices().adapters;
  const [height, setHeight] = useState(MAX_HEIGHT);
  const [touchedLetter, setTouchedLetter] = useState<string | null>(null);
  const letters = isDescending ? [...INDEX_LETTERS].reverse() : INDEX_LETTERS;
  const currentLetter = letter ?? getLetterAt(0);
  // A short window labels only some letters, and a touch still reaches all of them.
  const labelStep = Math.ceil((letters.length * TEXT_STYLES.small.lineHeight) / height);

  function getLetterAt(index: number): string {
    return letters[clampNumber(index, 0, letters.length - 1)] ?? '#';
  }

  function getTouchedLetter(event: GestureResponderEvent): string {
    return getLetterAt(Math.floor((event.nativeEvent.locationY / height) * letters.length));
  }

  function previewLetter(event: GestureResponderEvent): void {
    if (getTouchedLetter(event) !== touchedLetter) {
      systemUi.playHaptic('selection');
      setTouchedLetter(getTouchedLetter(event));
    }
  }

  function selectTouchedLetter(event: GestureResponderEvent): void {
    setTouchedLetter(null);
    onSelect(getTouchedLetter(event));
  }

  return (
    <View style={styles.column}>
      <View
        {...getAdjustableProps(t('library.letterIndex'), currentLetter, (direction) =>
          onSelect(getLetterAt(letters.indexOf(currentLetter) + direction)),
        )}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height || MAX_HEIGHT)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={previewLetter}
        onResponderMove={previewLetter}
        onResponderRelease={selectTouchedLetter}
        onResponderTerminate={() => setTouchedLetter(null)}
        hitSlop={{ left: SPACING.lg }}
        style={styles.strip}
      >
        {letters
          .filter((_letter, index) => index % labelStep === 0)
          .map((label) => (
            <AppText key={label} variant="small" color="accent" allowFontScaling={false} selectable={false}>
              {label}
            </AppText>
          ))}
      </View>
      {touchedLetter !== null && (
        <View style={[styles.preview, { backgroundColor: palette.accent }]}>
          <AppText variant="display" color="onAccent" allowFontScaling={false}>
            {touchedLetter}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { justifyContent: 'center', marginLeft: -SPACING.md },
  strip: {
    flex: 1,
    maxHeight: MAX_HEIGHT,
    width: 28,
    alignItems: 'center',
    justifyContent: 'space-around',
    pointerEvents: 'box-only',
  },
  preview: {
    position: 'absolute',
    right: 56,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
  },
});
