import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signInToSavedServer } from '../../features/servers/sign-in-flows';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { ErrorText } from '../../ui/error-text';
import { ScrollScreen } from '../../ui/scroll-screen';
import type { RootScreenProps } from '../routes';
import { useRunAction } from '../shared/actions/use-run-action';
import { useServerActions } from '../shared/actions/use-server-actions';
import { useServices } from '../shared/context/services-context';
import { CredentialFields } from './credential-fields';
import { useServerForm } from './use-server-form';

/** Signs in to a saved server again. */
export function SignInScreen({ route }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { servers } = useServices();
  const [server] = useState(() => servers.getServices(route.params.serverId).session.getServer());
  const form = useServerForm({ userName: server.userName });
  const { openServer } = useServerActions();
  const runAction = useRunAction();
  return (
    <ScrollScreen>
      <AppText color="secondaryText">
        {t('servers.signInMessage', { name: server.name, userName: server.userName })}
      </AppText>
      {form.error?.field === 'addressText' && <ErrorText message={form.error.message} />}
      <CredentialFields
        form={form}
        hasQuickConnect={server.kind === 'jellyfin'}
        onSignIn={(method) =>
          form.submitForm(
            (context) => signInToSavedServer(context, server, method),
            () => openServer(server.id),
          )
        }
      />
      <Button variant="text" label={t('servers.useDownloads')} onPress={() => runAction(openServer(server.id))} />
    </ScrollScreen>
  );
}
