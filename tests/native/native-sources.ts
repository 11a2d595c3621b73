import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY } from './expo-cli';

export const LANGUAGES = ['kotlin', 'swift'] as const;
export type Language = (typeof LANGUAGES)[number];

const MODULES_DIRECTORY = path.join(APP_DIRECTORY, 'modules');
const SOURCE_PATTERNS = { kotlin: 'android/src/**/*.kt', swift: 'ios/**/*.swift' };

export function readNativeSources(language: Language, moduleDirectory = '*'): { filePath: string; source: string }[] {
  return globSync(`${moduleDirectory}/${SOURCE_PATTERNS[language]}`, { cwd: MODULES_DIRECTORY }).map((filePath) => ({
    filePath,
    source: readFileSync(path.join(MODULES_DIRECTORY, filePath), 'utf8'),
  }));
}

/** Returns the source of the file that is named after `className`, and throws if it does not declare that class. */
export function readNativeClass(language: Language, className: string): string {
  const file = readNativeSources(language).find(({ filePath }) => path.parse(filePath).name === className);
  if (!file?.source.includes(`class ${className}`)) {
    throw new Error(`No ${language} file declares className ${className}`);
  }
  return file.source;
}

/** Returns the distinct values of the first group of `pattern`, sorted. */
export function findCaptures(source: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(source.matchAll(pattern), (match) => match[1] ?? ''))].sort();
}
