import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

const TextSchema = v.pipe(v.string(), v.trim(), v.nonEmpty('must not be empty'));
const IntegerSchema = v.pipe(TextSchema, v.digits('must be an integer'), v.transform(Number));
const ServiceAccountSchema = v.object({ client_email: v.string(), private_key: v.string() });

/** Replaces a path with its content. The message omits the parser's error, which can quote a key. */
function createFileSchema<Content>(readContent: (filePath: string) => Content, description: string) {
  return v.pipe(
    TextSchema,
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      try {
        return readContent(dataset.value);
      } catch {
        addIssue({ message: `must be the path of ${description}, but is "${dataset.value}"` });
        return NEVER;
      }
    }),
  );
}

function validatePrivateKey(pem: string): string {
  createPrivateKey(pem);
  return pem;
}

function readCertificates(directory: string): Buffer[] {
  return readdirSync(directory)
    .filter((fileName) => /\.(cer|pem)$/.test(fileName))
    .map((fileName) => new X509Certificate(readFileSync(path.join(directory, fileName))).raw);
}

function readServiceAccount(filePath: string): { email: string; key: string } {
  const account = v.parse(ServiceAccountSchema, JSON.parse(readFileSync(filePath, 'utf8')));
  return { email: account.client_email, key: validatePrivateKey(account.private_key) };
}

const ConfigurationSchema = v.object(
  {
    DATABASE_URL: v.pipe(TextSchema, v.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')),
    HOST: v.optional(TextSchema, '127.0.0.1'),
    PORT: v.optional(v.pipe(IntegerSchema, v.maxValue(65_535, 'must be at most 65535')), '8080'),
    TRUSTED_PROXIES: v.optional(TextSchema),
    RATE_LIMIT_PER_MINUTE: v.optional(v.pipe(IntegerSchema, v.minValue(10, 'must be at least 10')), '600'),
    APPLICATION_ID: TextSchema,
    PRODUCT_ID: TextSchema,
    ACCEPT_TEST_PURCHASES: v.pipe(
      v.picklist(['true', 'false'], 'must be true or false'),
      v.transform((text) => text === 'true'),
    ),
    APPLE_APP_ID: IntegerSchema,
    APPLE_ISSUER_ID: TextSchema,
    APPLE_KEY_ID: TextSchema,
    APPLE_PRIVATE_KEY: createFileSchema((filePath) => validatePrivateKey(readFileSync(filePath, 'utf8')), 'a .p8 key'),
    APPLE_ROOT_CERTIFICATES: v.pipe(
      createFileSchema(readCertificates, 'a directory of certificates'),
      v.nonEmpty('must contain a .cer or .pem file'),
    ),
    GOOGLE_SERVICE_ACCOUNT: createFileSchema(readServiceAccount, "a service account's JSON key"),
    GOOGLE_PUSH_AUDIENCE: TextSchema,
    GOOGLE_PUSH_EMAIL: v.pipe(TextSchema, v.email('must be an email address')),
  },
  'is required',
);

export type Configuration = v.InferOutput<typeof ConfigurationSchema>;

/** Reads the files that `environment` names. Throws one error that lists every invalid variable. */
export function parseConfiguration(environment: Record<string, string | undefined>): Configuration {
  const result = v.safeParse(ConfigurationSchema, environment, { abortPipeEarly: true });
  if (!result.success) {
    const issueMessages = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
    throw new Error(`Invalid configuration:\n${issueMessages.join('\n')}`);
  }
  return result.output;
}
