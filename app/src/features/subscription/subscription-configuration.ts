import * as v from 'valibot';

const SettingSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());

const ConfigurationSchema = v.object({
  backendUrl: SettingSchema,
  productId: SettingSchema,
  termsUrl: SettingSchema,
  privacyUrl: SettingSchema,
});

export type SubscriptionConfiguration = v.InferOutput<typeof ConfigurationSchema>;

/** Returns `null` when a build setting is missing. app.config.ts checks their format at build time. */
export function parseSubscriptionConfiguration(
  settings: Record<keyof SubscriptionConfiguration, unknown>,
): SubscriptionConfiguration | null {
  const result = v.safeParse(ConfigurationSchema, settings);
  return result.success ? result.output : null;
}
