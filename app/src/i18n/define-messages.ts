export const LANGUAGES = ['en', 'es', 'ca'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Declares one area's strings. A key that a translation lacks, or that English lacks, fails the type check. */
export function defineMessages<const English extends Record<string, string>>(messages: {
  en: English;
  es: Record<keyof NoInfer<English>, string>;
  ca: Record<keyof NoInfer<English>, string>;
}) {
  return messages;
}
