import { useQuery } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { SavedServer } from '../../database/schema/server-tables';
import { toHeaderFields } from '../../features/servers/custom-headers';
import { saveServerEdit } from '../../features/servers/sign-in-flows';
import { Button } from '../../ui/button';
import { ErrorText } from '../../ui/error-text';
import { LinkRow, ListRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Section } from '../../ui/section';
import { ErrorState, LoadingState } from '../../ui/state-view';
import { TextField } from '../../ui/text-field';
import { type RootScreenProps, useAppNavigation } from '../routes';
import { useRunAction } from '../shared/actions/use-run-action';
import { useServerActions } from '../shared/actions/use-server-actions';
import { useServices } from '../shared/context/services-context';
import { AddressField } from './address-field';
import { AdvancedFields } from './advanced-fields';
import { ConnectionDiagnostics } from './connection-diagnostics';
import { useServerForm } from './use-server-form';

const MAX_NAME_LENGTH = 100;

export function EditServerScreen({ navigation, route }: RootScreenProps<'EditServer'>) {
  const { serverId } = route.params;
  const { servers } = useServices();
  const server = useStore(servers.store, (state) => state.servers.find(({ id }) => id === serverId));
  const headers = useQuery({
    queryKey: ['customHeaders', serverId],
    queryFn: () => servers.getCustomHeaders(serverId),
    gcTime: 0,
  });
  const isDeleted = server === undefined;

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  if (headers.isError) {
    return <ErrorState onRetry={() => void headers.refetch()} />;
  }
  return server && headers.data ? <EditServerForm server={server} customHeaders={headers.data} /> : <LoadingState />;
}

function EditServerForm({ server, customHeaders }: { server: SavedServer; customHeaders: Record<string, string> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const { confirmDeleteServer } = useServerActions();
  const form = useServerForm({
    name: server.name,
    addressText: server.baseUrl,
    localAddressText: server.localUrl ?? '',
    headers: toHeaderFields(customHeaders),
  });

  function saveServer(): void {
    const { name } = form.values;
    if (name.trim() === '') {
      form.setError({ field: 'name', message: t('servers.nameRequired') });
    } else {
      void form.submitForm(
        (context) => saveServerEdit(context, server, { ...form.addressInput, name }),
        () => navigation.goBack(),
      );
    }
  }

  return (
    <ScrollScreen>
      <TextField
        label={t('servers.name')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        {...form.getFieldProps('name')}
      />
      <AddressField form={form} />
      <AdvancedFields form={form} isInitiallyExpanded />
      {form.error?.field === 'form' && <ErrorText message={form.error.message} />}
      <Button label={t('common.save')} isBusy={form.isSubmitting} onPress={saveServer} />
      <ConnectionDiagnostics server={server} headerNames={Object.keys(customHeaders)} />
      <Section>
        <LinkRow
          icon={KeyRound}
          title={t('servers.signIn')}
          subtitle={server.userName}
          onPress={() => navigation.navigate('SignIn', { serverId: server.id })}
        />
        <ListRow
          icon={Trash}
          title={t('servers.deleteServer')}
          isDestructive
          onPress={() => runAction(confirmDeleteServer(server))}
        />
      </Section>
    </ScrollScreen>
  );
}
