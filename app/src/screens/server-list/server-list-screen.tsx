import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { SavedServer } from '../../database/schema/server-tables';
import { SERVER_KIND_NAMES } from '../../features/servers/diagnostics-report';
import { joinDetails } from '../../i18n/format-values';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Section } from '../../ui/section';
import { EmptyState } from '../../ui/state-view';
import { SwipeableRow } from '../../ui/swipeable-row';
import { SPACING } from '../../ui/theme';
import { useAppNavigation } from '../routes';
import { useRunAction } from '../shared/actions/use-run-action';
import { useServerActions } from '../shared/actions/use-server-actions';
import { useServices } from '../shared/context/services-context';

export function ServerListScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { servers } = useStore(useServices().servers.store);
  const addAction = { label: t('servers.addServer'), onPress: () => navigation.navigate('AddServer') };
  return (
    <ScrollScreen>
      {servers.length === 0 ? (
        <EmptyState
          icon={Server}
          title={t('servers.emptyTitle')}
          message={t('servers.emptyMessage')}
          action={addAction}
        />
      ) : (
        <>
          <Section footer={t('servers.listHint')}>
            {servers.map((server) => (
              <ServerRow key={server.id} server={server} />
            ))}
          </Section>
          <Button variant="tonal" icon={Plus} {...addAction} />
        </>
      )}
    </ScrollScreen>
  );
}

function ServerRow({ server }: { server: SavedServer }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const { openServer, confirmDeleteServer } = useServerActions();
  const serverId = server.id;
  const isActive = useStore(
    useServices().serverSwitcher.store,
    (state) => state.activeServer?.session.serverId === serverId,
  );
  const deleteServer = () => runAction(confirmDeleteServer(server));

  function selectServer(): void {
    if (server.lastStatus === 'authFailed') {
      navigation.navigate('SignIn', { serverId });
    } else {
      runAction(openServer(serverId));
    }
  }

  return (
    <SwipeableRow actionLabel={t('common.delete')} onAction={deleteServer} backgroundColor="surface">
      <View style={styles.row}>
        <ListRow
          icon={isActive ? CircleCheck : Server}
          title={server.name}
          subtitle={joinDetails([SERVER_KIND_NAMES[server.kind], server.userName, t(`servers.${server.lastStatus}`)])}
          aria-selected={isActive}
          screenReaderActions={[{ label: t('common.delete'), onActivate: deleteServer }]}
          onPress={selectServer}
          style={styles.server}
        />
        <IconButton
          icon={Pencil}
          size={18}
          color="secondaryText"
          label={t('servers.editServerNamed', { name: server.name })}
          onPress={() => navigation.navigate('EditServer', { serverId })}
        />
      </View>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: SPACING.xs },
  server: { flex: 1 },
});
