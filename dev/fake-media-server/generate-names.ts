import { pickElement, pickInteger, pickSkewedElement, type Random } from './random-values';

function splitWords(...lines: string[]): string[] {
  return lines.join(' ').split(' ');
}

const NOUNS = splitWords(
  'Love Night Heart Time Light Rain Fire Dream Road River Home Summer Moon Song City Ocean Shadow Morning Star Ghost',
  'Garden Winter Window Mirror Storm Angel Highway Island Echo Letter Machine Mountain Train Silence Horizon Harbor',
  'Wolf Diamond Thunder Paradise Signal Valley Stranger Kingdom Feather Lantern Compass Orchard Satellite Avenue',
);
const ADJECTIVES = splitWords(
  'Blue Little Last Golden Lost Wild Broken Sweet Black Electric Slow Lonely Young Cold Silver Quiet Burning Hollow',
  'Secret Endless Northern Crimson Distant Velvet Restless Bitter Sacred Neon Frozen Gentle Hidden Paper Midnight',
);
const VERBS = splitWords('Hold Find Follow Remember Leave Chase Call Break Carry Forget Save Wake Steal Burn Cross');
const FOREIGN_WORDS = splitWords(
  'Corazón Mañana Cançó Col·lecció Été Rêve Straße Frühling Sjø Saudade Coração Żal Ночь Звезда Θάλασσα 東京 夜明け',
  '約束 사랑 ليلة حبيبي שלום',
);
const FIRST_NAMES = splitWords(
  'Ada Amos Ana Björn Carla Chloé Dario Elena Émile Farah Felix Grace Hana Ivan Jonas José Kai Lena Luca Marta Mei',
  'Nina Núria Omar Otis Paula Rosa Sam Søren Theo Uma Vera Will Xavier Yuki Zoë',
);
const SYLLABLES = splitWords(
  'al bar bel cor dan del en far gar hol is jen kov lan lor mar mon nor os par quin ros sel tan ur val wes yar zan ton',
);
const TITLE_SUFFIXES = [' (Live)', ' (Remastered)', ' (Acoustic)', ' (Radio Edit)', ', Pt. 2', ' [Demo]'];

/** Invents a proper noun. These give the vocabulary the long tail that a search index meets in a real library. */
function generateProperNoun(getRandom: Random): string {
  let word = '';
  for (let count = pickInteger(getRandom, 2, 3); count > 0; count -= 1) {
    word += pickElement(getRandom, SYLLABLES);
  }
  return word.charAt(0).toUpperCase() + word.slice(1);
}

const TITLE_PATTERNS: ((getRandom: Random) => string)[] = [
  (getRandom) => `${pickSkewedElement(getRandom, ADJECTIVES)} ${pickSkewedElement(getRandom, NOUNS)}`,
  (getRandom) => `${pickElement(getRandom, NOUNS)} ${pickElement(getRandom, NOUNS)}`,
  (getRandom) => `The ${pickSkewedElement(getRandom, NOUNS)} of ${generateProperNoun(getRandom)}`,
  (getRandom) =>
    `${pickSkewedElement(getRandom, VERBS)} the ${pickElement(getRandom, ADJECTIVES)} ${pickSkewedElement(getRandom, NOUNS)}`,
  (getRandom) => `Don’t ${pickElement(getRandom, VERBS)} My ${pickElement(getRandom, NOUNS)}`,
  (getRandom) => `${pickSkewedElement(getRandom, NOUNS)} in ${generateProperNoun(getRandom)}`,
  (getRandom) => `${generateProperNoun(getRandom)} ${pickElement(getRandom, NOUNS)}`,
  (getRandom) => `${pickElement(getRandom, FOREIGN_WORDS)} ${generateProperNoun(getRandom)}`,
  (getRandom) => `${pickInteger(getRandom, 2, 99)} ${pickElement(getRandom, NOUNS)}s`,
  generateProperNoun,
];

const ARTIST_PATTERNS: ((getRandom: Random) => string)[] = [
  (getRandom) => `${pickElement(getRandom, FIRST_NAMES)} ${generateProperNoun(getRandom)}`,
  (getRandom) => `The ${pickElement(getRandom, ADJECTIVES)} ${pickElement(getRandom, NOUNS)}s`,
  (getRandom) =>
    `${generateProperNoun(getRandom)} ${pickElement(getRandom, ['Trio', 'Quartet', 'Orchestra', '& Sons'])}`,
  generateProperNoun,
];

export function generateTitle(getRandom: Random): string {
  const title = pickElement(getRandom, TITLE_PATTERNS)(getRandom);
  return getRandom() < 0.08 ? title + pickElement(getRandom, TITLE_SUFFIXES) : title;
}

export function generateArtistNames(getRandom: Random, count: number): string[] {
  const names = new Set<string>();
  while (names.size < count) {
    names.add(pickElement(getRandom, ARTIST_PATTERNS)(getRandom));
  }
  return Array.from(names);
}
