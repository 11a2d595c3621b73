import { useQuery } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import type { SavedServer } from '../../database/schema/server-tables';
import { formatDiagnosticsReport, SERVER_KIND_NAMES } from '../../features/servers/diagnostics-report';
import { loadSyncSummary } from '../../features/sync/sync-summary';
import { joinDetails } from '../../i18n/format-values';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useRunAction } from '../shared/actions/use-run-action';
import { useServices } from '../shared/context/services-context';

export function ConnectionDiagnostics({ server, headerNames }: { server: SavedServer; headerNames: string[] }) {
  const { t } = useTranslation();
  const { adapters, servers } = useServices();
  const runAction = useRunAction();
  const [{ session }] = useState(() => servers.getServices(server.id));
  const connection = useStore(session.connection.store);
  const check = useQuery({
    queryKey: ['connectionCheck', server.id],
    queryFn: session.connection.checkConnection,
    gcTime: 0,
  });
  const syncSummary = useQuery({
    queryKey: ['syncSummary', server.id],
    queryFn: () => loadSyncSummary(session.database),
    gcTime: 0,
  });
  const lastSyncedAtMs = syncSummary.data?.store.getState().lastSyncedAtMs ?? null;
  const { status, address, version, latencyMs, lastError } = connection;
  const formatTime = (timeMs: number) => t('common.dateAndTime', { date: new Date(timeMs) });

  const values = [
    ['status', t(`servers.${status}`)],
    ['addressInUse', address?.baseUrl],
    ['version', `${SERVER_KIND_NAMES[server.kind]} ${version}`],
    ['latency', latencyMs === null ? null : t('servers.latencyValue', { latencyMs })],
    [
      'lastError',
      lastError && joinDetails([formatTime(lastError.occurredAtMs), t(`connectionError.${lastError.reason}`)]),
    ],
    ['lastSync', lastSyncedAtMs === null ? null : formatTime(lastSyncedAtMs)],
  ] as const;

  function shareReport(): void {
    const { appVersion } = adapters.deviceInfo;
    runAction(
      adapters.systemUi.shareText(
        formatDiagnosticsReport({ appVersion, server, connection, headerNames, lastSyncedAtMs }),
      ),
    );
  }

  return (
    <Section title={t('servers.diagnostics')} footer={t('servers.reportHint')}>
      {values.map(([key, value]) => (
        <ListRow key={key} title={t(`servers.${key}`)} subtitle={value ?? t('servers.none')} />
      ))}
      <ListRow
        icon={RefreshCw}
        title={t('servers.checkNow')}
        trailing={check.isFetching && <ActivityIndicator />}
        onPress={() => void check.refetch()}
      />
      <ListRow icon={Share} title={t('servers.shareReport')} onPress={shareReport} />
    </Section>
  );
}
