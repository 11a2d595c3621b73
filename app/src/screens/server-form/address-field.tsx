import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../ui/text-field';
import type { ServerForm } from './use-server-form';

export function AddressField({ form, ...fieldProps }: { form: ServerForm } & Partial<TextFieldProps>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('servers.address')}
      placeholder="music.example.com"
      inputMode="url"
      {...form.getFieldProps('addressText')}
      {...fieldProps}
    />
  );
}
