// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { type Language, LANGUAGES } from './define-messages';
import { MESSAGES } from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof MESSAGES]: (typeof MESSAGES)[Area]['en'] } };
  }
}

/** Returns the first of the user's `languageTags` that the app is translated to, or English. */
export function resolveLanguage(languageTags: string[]): Language {
  const preferredLanguages = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag.toLowerCase().split(/[-_]/)[0]),
  );
  return preferredLanguages[0] ?? 'en';
}

export async function createI18n(languageTags: string[]): Promise<i18n> {
  const instance = createInstance();
  await instance.init({
    lng: resolveLanguage(languageTags),
    fallbackLng: 'en',
    resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: getStrings(language) }])),
    // Strings are rendered as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}

function getStrings(language: Language): Record<string, Record<string, string>> {
  return Object.fromEntries(
    Object.entries(MESSAGES).map(([area, messages]) => [area, addManyForms(messages[language])]),
  );
}

/** Spanish and Catalan use the plural category `many` for whole millions. In digits it reads like `other`. */
function addManyForms(strings: Record<string, string>): Record<string, string> {
  const manyForms = Object.entries(strings)
    .filter(([key]) => key.endsWith('_other'))
    .map(([key, text]) => [key.replace(/_other$/, '_many'), text] as const);
  return { ...Object.fromEntries(manyForms), ...strings };
}
