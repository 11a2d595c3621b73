import { useTranslation } from 'react-i18next';
import type { SavedServer } from '../../../database/schema/server-tables';
import { useAppNavigation } from '../../routes';
import { useServices } from '../context/services-context';
import { useConfirm } from './use-confirm';

export function useServerActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { serverSwitcher } = useServices();
  const confirm = useConfirm();

  return {
    /** Shows the server's tabs. A switch remounts the navigator, which then starts at Home. */
    openServer: async (serverId: string) => {
      if (serverSwitcher.store.getState().activeServer?.session.serverId === serverId) {
        navigation.popTo('Main');
      } else {
        await serverSwitcher.activateServer(serverId);
      }
    },
    confirmDeleteServer: async ({ id, name }: SavedServer) => {
      const confirmation = {
        title: t('servers.deleteTitle', { name }),
        message: t('servers.deleteMessage'),
        confirmLabel: t('common.delete'),
      };
      if (await confirm(confirmation)) {
        await serverSwitcher.deleteServer(id);
      }
    },
  };
}
