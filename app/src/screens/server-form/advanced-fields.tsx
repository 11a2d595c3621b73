import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/text-field';
import { HeaderFields } from './header-fields';
import type { ServerForm } from './use-server-form';

/** The local address and the custom headers, behind a disclosure button. They open by themselves to show an error. */
export function AdvancedFields({
  form,
  isInitiallyExpanded = false,
}: {
  form: ServerForm;
  isInitiallyExpanded?: boolean;
}) {
  const { t } = useTranslation();
  const [isOpened, setIsOpened] = useState(isInitiallyExpanded);
  const isExpanded = isOpened || form.error?.field === 'localAddressText' || form.error?.field === 'headers';
  return (
    <>
      <Button
        variant="text"
        icon={isExpanded ? ChevronUp : ChevronDown}
        label={t('servers.advanced')}
        aria-expanded={isExpanded}
        onPress={() => setIsOpened(!isExpanded)}
      />
      {isExpanded && (
        <>
          <TextField
            label={t('servers.localAddress')}
            hint={t('servers.localAddressHint')}
            placeholder="http://192.168.1.20:8096"
            inputMode="url"
            onFocus={() => setIsOpened(true)}
            {...form.getFieldProps('localAddressText')}
          />
          <HeaderFields form={form} onFocus={() => setIsOpened(true)} />
        </>
      )}
    </>
  );
}
