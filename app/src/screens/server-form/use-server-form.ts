import type { TFunction } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { type HeaderField, toCustomHeaders, validateHeaderFields } from '../../features/servers/custom-headers';
import {
  type AddressInput,
  DifferentUserError,
  LocalAddressError,
  type SignInContext,
} from '../../features/servers/sign-in-flows';
import { ConnectionError, type ConnectionErrorReason } from '../../media-server/media-server-errors';
import { isAbortError } from '../../utilities/abort-error';
import { useConfirm } from '../shared/actions/use-confirm';
import { useDiscardGuard } from '../shared/actions/use-discard-guard';
import { useServices } from '../shared/context/services-context';

type TextFieldName = 'name' | 'addressText' | 'localAddressText' | 'userName' | 'password';
type ServerFormValues = Record<TextFieldName, string> & { headers: HeaderField[] };

/** An error of the field `form` is shown above the submit button. */
interface FormError {
  field: TextFieldName | 'headers' | 'form';
  message: string;
}

export type ServerForm = ReturnType<typeof useServerForm>;

const EMPTY_VALUES: ServerFormValues = {
  name: '',
  addressText: '',
  localAddressText: '',
  userName: '',
  password: '',
  headers: [],
};

const FIELDS_BY_REASON: Partial<Record<ConnectionErrorReason, FormError['field']>> = {
  wrongCredentials: 'password',
  accountNotAllowed: 'form',
  quickConnectUnavailable: 'form',
  quickConnectExpired: 'form',
};

function describeConnectionError(t: TFunction, error: ConnectionError): FormError {
  const field =
    error instanceof LocalAddressError ? 'localAddressText' : (FIELDS_BY_REASON[error.reason] ?? 'addressText');
  return { field, message: t(`connectionError.${error.reason}`) };
}

/** The values, the error and the submission of Add Server, Edit Server and Sign In. */
export function useServerForm(initialValues: Partial<ServerFormValues> = {}) {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const [values, setValues] = useState({ ...EMPTY_VALUES, ...initialValues });
  const [isEdited, setIsEdited] = useState(false);
  const [error, setError] = useState<FormError | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const submissionController = useRef<AbortController>(null);
  const allowLeaving = useDiscardGuard(isEdited);
  useEffect(() => () => submissionController.current?.abort(), []);

  function updateValues(changes: Partial<ServerFormValues>): void {
    setValues((currentValues) => ({ ...currentValues, ...changes }));
    setIsEdited(true);
    setError(null);
  }

  function createContext(signal: AbortSignal): SignInContext {
    return {
      ...services,
      signal,
      confirmPlainHttp: (url) =>
        confirm({
          title: t('servers.plainHttpTitle'),
          message: t('servers.plainHttpMessage', { url }),
          confirmLabel: t('servers.connect'),
        }),
      confirmNewIdentity: (url) =>
        confirm({
          title: t('servers.rebuiltTitle'),
          message: t('servers.rebuiltMessage', { url }),
          confirmLabel: t('servers.rebuiltConfirm'),
        }),
    };
  }

  function showFailure(failure: unknown): void {
    if (failure instanceof ConnectionError) {
      setError(describeConnectionError(t, failure));
    } else if (failure instanceof DifferentUserError) {
      setError({ field: 'form', message: t('servers.differentUser', { userName: initialValues.userName ?? '' }) });
    } else if (!isAbortError(failure)) {
      services.adapters.logError(failure);
      setError({ field: 'form', message: t('common.actionFailed') });
    }
  }

  /** Runs `save`, and then `leaveScreen` without the question about unsaved changes. */
  async function submitForm<Result>(
    save: (context: SignInContext) => Promise<Result>,
    leaveScreen: (result: Result) => unknown,
  ): Promise<void> {
    const headerError = validateHeaderFields(values.headers).find((fieldError) => fieldError !== null);
    setError(headerError ? { field: 'headers', message: t(`servers.${headerError}`) } : null);
    if (headerError || isSubmitting) {
      return;
    }
    Keyboard.dismiss();
    setIsSubmitting(true);
    submissionController.current = new AbortController();
    try {
      const result = await save(createContext(submissionController.current.signal));
      allowLeaving();
      await leaveScreen(result);
    } catch (failure) {
      showFailure(failure);
    } finally {
      setIsSubmitting(false);
    }
  }

  const addressInput: AddressInput = {
    addressText: values.addressText,
    localAddressText: values.localAddressText,
    customHeaders: toCustomHeaders(values.headers),
  };
  return {
    values,
    addressInput,
    error,
    isSubmitting,
    updateValues,
    setError,
    submitForm,
    cancelSubmission: () => submissionController.current?.abort(),
    getFieldProps: (field: TextFieldName) => ({
      value: values[field],
      onChangeText: (text: string) => updateValues({ [field]: text }),
      error: error?.field === field ? error.message : null,
    }),
  };
}
