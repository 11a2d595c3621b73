import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { addRecentSearch } from '../../features/search/recent-searches';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '../../features/search/search-queries';
import { IconButton } from '../../ui/icon-button';
import { TextField } from '../../ui/text-field';
import { SPACING, usePalette } from '../../ui/theme';
import { useTabScrollRef } from '../../ui/use-tab-scroll-ref';
import { useRunAction } from '../shared/actions/use-run-action';
import { useActiveServer } from '../shared/context/services-context';
import { StatusBanner } from '../shared/status/status-banner';
import { RecentSearches } from './recent-searches';
import { SearchGroups } from './search-groups';

const DEBOUNCE_MS = 300;

export function SearchScreen() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { views } = useActiveServer().library;
  const runAction = useRunAction();
  const scrollRef = useTabScrollRef();
  const [text, setText] = useState('');
  const [searchedText, setSearchedText] = useState('');
  const hasQuery = Math.min(text.trim().length, searchedText.length) >= MIN_QUERY_LENGTH;

  useEffect(() => {
    const timeoutId = setTimeout(() => setSearchedText(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollRef, searchedText]);

  function searchImmediately(newText: string): void {
    setText(newText);
    setSearchedText(newText);
  }

  function saveSearch(): void {
    Keyboard.dismiss();
    if (text.trim().length >= MIN_QUERY_LENGTH) {
      runAction(views.updateValues({ recentSearches: addRecentSearch(views.store.getState().recentSearches, text) }));
    }
  }

  return (
    <>
      <View style={styles.field}>
        <TextField
          label={t('search.field')}
          isLabelHidden
          role="searchbox"
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={saveSearch}
          maxLength={MAX_QUERY_LENGTH}
          enterKeyHint="search"
          leading={<Search size={20} color={palette.secondaryText} />}
          trailing={
            text !== '' && (
              <IconButton
                icon={CircleX}
                size={18}
                color="secondaryText"
                label={t('search.clearText')}
                onPress={() => searchImmediately('')}
              />
            )
          }
        />
      </View>
      <StatusBanner itemType="track" />
      <ScrollView
        ref={scrollRef}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}
      >
        {hasQuery ? (
          <SearchGroups text={searchedText} onSelect={saveSearch} />
        ) : (
          <RecentSearches onSelect={searchImmediately} />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  results: { flexGrow: 1, paddingBottom: SPACING.lg },
});
