import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type HeaderField, MAX_HEADER_COUNT, validateHeaderFields } from '../../features/servers/custom-headers';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { SecretField } from '../../ui/secret-field';
import { TextField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';
import type { ServerForm } from './use-server-form';

export function HeaderFields({ form, onFocus }: { form: ServerForm; onFocus: () => void }) {
  const { t } = useTranslation();
  const { headers } = form.values;
  const errors = form.error?.field === 'headers' ? validateHeaderFields(headers) : [];
  const setHeaders = (fields: HeaderField[]) => form.updateValues({ headers: fields });

  function renderHeader(header: HeaderField, index: number) {
    const error = errors[index];
    const message = error && t(`servers.${error}`);
    const updateHeader = (changes: Partial<HeaderField>) =>
      setHeaders(headers.map((field) => (field === header ? { ...field, ...changes } : field)));
    const removeHeader = () => setHeaders(headers.filter((field) => field !== header));
    return (
      <View key={index} style={styles.header}>
        <TextField
          label={t('servers.headerName')}
          placeholder="CF-Access-Client-Id"
          value={header.name}
          error={error === 'invalidValue' ? null : message}
          onChangeText={(name) => updateHeader({ name })}
          onFocus={onFocus}
          trailing={
            <IconButton
              icon={Trash}
              size={18}
              color="danger"
              label={t('servers.removeHeader')}
              onPress={removeHeader}
            />
          }
        />
        <SecretField
          label={t('servers.headerValue')}
          autoComplete="off"
          value={header.value}
          error={error === 'invalidValue' ? message : null}
          onChangeText={(value) => updateHeader({ value })}
          onFocus={onFocus}
        />
      </View>
    );
  }

  return (
    <View style={styles.headers}>
      <AppText role="heading" variant="label">
        {t('servers.headers')}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {t('servers.headersHint')}
      </AppText>
      {headers.map(renderHeader)}
      {headers.length < MAX_HEADER_COUNT && (
        <Button
          variant="tonal"
          icon={Plus}
          label={t('servers.addHeader')}
          onPress={() => setHeaders([...headers, { name: '', value: '' }])}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headers: { gap: SPACING.sm },
  header: { gap: SPACING.sm, marginVertical: SPACING.sm },
});
