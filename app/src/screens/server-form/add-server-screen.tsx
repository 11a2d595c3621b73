import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { signInToNewServer } from '../../features/servers/sign-in-flows';
import { ScrollScreen } from '../../ui/scroll-screen';
import { useServerActions } from '../shared/actions/use-server-actions';
import { AddressField } from './address-field';
import { AdvancedFields } from './advanced-fields';
import { CredentialFields, type TextInputRef } from './credential-fields';
import { useServerForm } from './use-server-form';

export function AddServerScreen() {
  const { t } = useTranslation();
  const form = useServerForm();
  const { openServer } = useServerActions();
  const userNameRef = useRef<TextInputRef>(null);
  return (
    <ScrollScreen>
      <AddressField
        form={form}
        hint={t('servers.addressHint')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => userNameRef.current?.focus()}
      />
      <CredentialFields
        form={form}
        hasQuickConnect
        userNameRef={userNameRef}
        onSignIn={(method) =>
          form.submitForm((context) => signInToNewServer(context, form.addressInput, method), openServer)
        }
      />
      <AdvancedFields form={form} />
    </ScrollScreen>
  );
}
