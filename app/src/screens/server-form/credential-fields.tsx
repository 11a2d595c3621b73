import { type ComponentRef, type Ref, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import type { SignInMethod } from '../../features/servers/sign-in-flows';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { ErrorText } from '../../ui/error-text';
import { SecretField } from '../../ui/secret-field';
import { TextField } from '../../ui/text-field';
import { RADIUS, SPACING, usePalette } from '../../ui/theme';
import type { ServerForm } from './use-server-form';

export type TextInputRef = ComponentRef<typeof TextInput>;

interface CredentialFieldsProps {
  form: ServerForm;
  hasQuickConnect: boolean;
  userNameRef?: Ref<TextInputRef>;
  onSignIn: (method: SignInMethod) => Promise<void>;
}

/** The user name and password with their buttons, or the Quick Connect code while it awaits approval. */
export function CredentialFields({ form, hasQuickConnect, userNameRef, onSignIn }: CredentialFieldsProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const passwordRef = useRef<TextInputRef>(null);
  const [code, setCode] = useState<string | null>(null);

  function signInWithPassword(): void {
    const { userName, password } = form.values;
    if (userName.trim() === '') {
      form.setError({ field: 'userName', message: t('servers.userNameRequired') });
    } else {
      void onSignIn({ type: 'password', userName, password });
    }
  }

  function signInWithQuickConnect(): void {
    void onSignIn({ type: 'quickConnect', showCode: setCode }).then(() => setCode(null));
  }

  if (code !== null) {
    return (
      <View style={[styles.codePanel, { backgroundColor: palette.surface }]}>
        <AppText variant="display" isCentered selectable aria-label={[...code].join(' ')} style={styles.code}>
          {code}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {t('servers.quickConnectMessage')}
        </AppText>
        <Button variant="text" label={t('common.cancel')} onPress={form.cancelSubmission} />
      </View>
    );
  }
  return (
    <>
      <TextField
        ref={userNameRef}
        label={t('servers.userName')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
        {...form.getFieldProps('userName')}
      />
      <SecretField
        ref={passwordRef}
        label={t('servers.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={signInWithPassword}
        {...form.getFieldProps('password')}
      />
      <View style={styles.buttons}>
        {form.error?.field === 'form' && <ErrorText message={form.error.message} />}
        <Button label={t('servers.signIn')} isBusy={form.isSubmitting} onPress={signInWithPassword} />
        {hasQuickConnect && (
          <Button
            variant="tonal"
            label={t('servers.quickConnect')}
            disabled={form.isSubmitting}
            onPress={signInWithQuickConnect}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.md },
  codePanel: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.sm, borderRadius: RADIUS.md },
  code: { letterSpacing: SPACING.sm },
});
