export interface HeaderField {
  name: string;
  value: string;
}

export type HeaderFieldError = 'invalidName' | 'reservedName' | 'duplicateName' | 'invalidValue';

export const MAX_HEADER_COUNT = 10;

/** The `token` rule of RFC 9110. */
const HEADER_NAME = /^[!#$%&'*+.^`|~\w-]{1,128}$/;
const HEADER_VALUE = /^[ -~]{1,4096}$/;

/** The app sets these itself. `Authorization` carries the server's token. */
const RESERVED_NAMES = [
  'authorization',
  'connection',
  'content-length',
  'content-type',
  'host',
  'range',
  'transfer-encoding',
];

/** People paste a name with its colon, and a value with spaces around it. */
function trimField({ name, value }: HeaderField): HeaderField {
  return { name: name.trim().replace(/\s*:$/, ''), value: value.trim() };
}

function isBlankField({ name, value }: HeaderField): boolean {
  return name === '' && value === '';
}

/** Returns one entry for each of `fields`: its error, or `null`. A blank field is valid and ignored. */
export function validateHeaderFields(fields: HeaderField[]): (HeaderFieldError | null)[] {
  const trimmedFields = fields.map(trimField);
  const lowerCaseNames = trimmedFields.map((field) => field.name.toLowerCase());
  return trimmedFields.map((field, index) => {
    if (isBlankField(field)) {
      return null;
    }
    if (!HEADER_NAME.test(field.name)) {
      return 'invalidName';
    }
    if (RESERVED_NAMES.includes(field.name.toLowerCase())) {
      return 'reservedName';
    }
    if (lowerCaseNames.indexOf(field.name.toLowerCase()) !== index) {
      return 'duplicateName';
    }
    return HEADER_VALUE.test(field.value) ? null : 'invalidValue';
  });
}

export function toCustomHeaders(fields: HeaderField[]): Record<string, string> {
  const usedFields = fields.map(trimField).filter((field) => !isBlankField(field));
  return Object.fromEntries(usedFields.map(({ name, value }) => [name, value]));
}

export function toHeaderFields(customHeaders: Record<string, string>): HeaderField[] {
  return Object.entries(customHeaders).map(([name, value]) => ({ name, value }));
}
