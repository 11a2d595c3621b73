import { getDiscriminants, getFunctionSignatures, getPropertyNames } from './adapter-declarations';
import { findCaptures, type Language, LANGUAGES, readNativeClass, readNativeSources } from './native-sources';

const MODULES = [
  { name: 'AudioEngine', interfaceName: 'AudioEngine' },
  { name: 'BackgroundTask', interfaceName: 'BackgroundTaskModule' },
  { name: 'BackgroundTimer', interfaceName: 'BackgroundTimerModule' },
  { name: 'CarBridge', interfaceName: 'CarBridge' },
  { name: 'Ssdp', interfaceName: 'SsdpClient' },
];

const ENGINE_EVENT_TYPES = ['AudioEngineEvent', 'RemoteCommand', 'CarEvent'];

/** Search and voice requests come only from Android Auto. */
const UNSENT_NAMES: Record<Language, string[]> = { kotlin: [], swift: ['search', 'playFromSearch', 'query'] };

/** `SessionControls.labels` arrives as a dictionary, so its keys are not fields. */
const LABEL_KEYS = ['favorite', 'shuffle', 'repeat'];

const RECORD_NAMES = [
  'AudioSource',
  'CarNode',
  'EngineTrack',
  'HttpResource',
  'RemotePlaybackState',
  'SessionControls',
  'TrackMetadata',
];

/** Returns the name of each `name: Type` in `source`, with `?` after a nullable one. */
function findTypedNames(source: string): string[] {
  return Array.from(
    source.matchAll(/(\w+): (?:\[.*?\]|\w+(?:<.*?>)?)(\??)/g),
    ([, name, suffix]) => `${name}${suffix}`,
  );
}

function findFunctionSignatures(source: string): string[] {
  const functions = source.matchAll(/AsyncFunction\S*\("(\w+)"\) \{(.*)/g);
  return Array.from(
    functions,
    ([, name, parameters = '']) => `${name}(${findTypedNames(parameters).join(', ')})`,
  ).sort();
}

function findRecordFields(source: string, recordName: string): string[] {
  const fieldsPattern = new RegExp(`(?:class|struct) ${recordName}\\b.*\\n((?: +@Field .*\\n)+)`);
  return findTypedNames(fieldsPattern.exec(source)?.[1] ?? '');
}

describe.each(LANGUAGES)('%s', (language) => {
  const engineSource = readNativeSources(language, 'audio-engine')
    .map((file) => file.source)
    .join('\n');
  const isSent = (name: string) => !UNSENT_NAMES[language].includes(name);

  describe.each(MODULES)('$name', ({ name, interfaceName }) => {
    const source = readNativeClass(language, `${name}Module`);

    it('has the name that the adapter requires', () => {
      expect(findCaptures(source, /\bName\("(\w+)"\)/g)).toEqual([name]);
    });

    it('uses only its own event name', () => {
      expect(findCaptures(source, /"(on[A-Z]\w*)"/g)).toEqual([`on${name}Event`]);
    });

    it('defines the functions and parameters of its TypeScript interface', () => {
      expect(findFunctionSignatures(source)).toEqual(getFunctionSignatures(interfaceName));
    });
  });

  it('sends exactly the event and command types that TypeScript declares', () => {
    const expectedTypes = ENGINE_EVENT_TYPES.flatMap(getDiscriminants).filter(isSent);

    expect(findCaptures(engineSource, /"type"(?: to|:) "(\w+)"/g)).toEqual(expectedTypes.sort());
  });

  it('sends every event property that TypeScript declares', () => {
    const expectedKeys = ENGINE_EVENT_TYPES.flatMap(getPropertyNames).map((name) => name.replace('?', ''));
    const sentKeys = findCaptures(engineSource, /"(\w+)"(?: to|:|\] =) /g);

    expect(expectedKeys.filter((key) => isSent(key) && !sentKeys.includes(key))).toEqual([]);
  });

  it.each([
    ['SsdpDatagram', 'SsdpModule'],
    ['BackgroundTimerEvent', 'BackgroundTimerModule'],
  ])('sends the properties of %s', (typeName, className) => {
    const sentKeys = findCaptures(readNativeClass(language, className), /"(\w+)"(?: to|:) /g);

    expect(sentKeys).toEqual(getPropertyNames(typeName).sort());
  });

  it.each(RECORD_NAMES)('gives the record %s the fields and nullability of its interface', (recordName) => {
    const expectedFields = getPropertyNames(recordName).filter((name) => !LABEL_KEYS.includes(name));

    expect(findRecordFields(engineSource, recordName)).toEqual(expectedFields);
  });
});

it('gives the Kotlin record ProgressNotification the fields of its interface', () => {
  const source = readNativeClass('kotlin', 'ProgressNotification');

  expect(findRecordFields(source, 'ProgressNotification')).toEqual(getPropertyNames('ProgressNotification'));
});

it('sends the properties of BackgroundTaskEvent from Swift', () => {
  const sentKeys = findCaptures(readNativeClass('swift', 'BackgroundTaskModule'), /"(\w+)": /g);

  expect(sentKeys).toEqual(getPropertyNames('BackgroundTaskEvent').sort());
});
