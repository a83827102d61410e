import type {Place} from './place';
import {fold} from './search/fold';
import type {Zone} from './zone';

/** Each usual spelling, with the short forms and older spellings typed for it. */
const SPELLINGS: Record<string, string> = {
  air: 'ayer',
  bandar: 'bdr',
  baru: 'bharu bahru baharu',
  batu: 'bt',
  bukit: 'bkt',
  gerik: 'grik',
  hulu: 'ulu',
  johor: 'johore',
  'johor baru': 'jb',
  kampung: 'kg kpg kampong',
  klang: 'kelang',
  'kota baru': 'kb',
  'kota kinabalu': 'kk',
  'kuala lumpur': 'kl',
  'kuala terengganu': 'kt',
  melaka: 'malacca',
  'negeri sembilan': 'n9 ns',
  'petaling jaya': 'pj',
  'port dickson': 'pd',
  'pulau pinang': 'penang',
  seri: 'sri',
  setar: 'star',
  sungai: 'sg sungei',
  tanjung: 'tg tanjong',
  teluk: 'tlk telok',
  terengganu: 'trengganu',
  'wilayah persekutuan': 'wp',
};

const USUAL = new Map(
  Object.entries(SPELLINGS).flatMap(([usual, others]) =>
    others.split(' ').map(other => [other, usual] as const),
  ),
);

const usual = (word: string): string[] => (USUAL.get(word) ?? word).split(' ');

const wordsOf = (text: string): string[] =>
  fold(text)
    // "K.L." is KL.
    .replace(/\b([a-z])\.([a-z])\b/, '$1$2')
    // "sgr 3" and "SGR-03" are both the code SGR03.
    .replace(
      /\b([a-z]{3})[ -]?(\d\d?)\b/,
      (whole, state: string, number: string) =>
        number === '0' ? `${state}0` : state + number.padStart(2, '0'),
    )
    .match(/[a-z0-9]+/g) ?? [];

interface Words {
  /** As written and in the usual spelling, so that either can be half typed. */
  forms: string[];
  joined: string;
}

function index(text: string): Words {
  const words = wordsOf(text);
  const spelt = words.flatMap(usual);
  return {forms: [...words, ...spelt], joined: spelt.join('')};
}

const has = ({forms}: Words, word: string): boolean =>
  usual(word).every(part => forms.includes(part)) ||
  forms.some(form => form.startsWith(word));

interface Entry {
  place: Place;
  names: Words[];
  /** What may be typed after a name, as in "kajang selangor". */
  context: Words;
}

function entriesOf(zone: Zone): Entry[] {
  const context = index(`${zone.code} ${zone.state} ${zone.name}`);
  const names = [zone.code, zone.state, ...zone.name.split(/[,()]/)];
  return [
    ...(zone.towns ?? []).map(town => ({
      place: {zone, town},
      names: [index(town.name)],
      context,
    })),
    {place: {zone}, names: names.map(index), context},
  ];
}

/** Finds zones by state, code or district, and towns by name, best first. */
export function createPlaceSearch(zones: Zone[]): (query: string) => Place[] {
  let entries: Entry[] | undefined;
  return query => {
    const typed = wordsOf(query);
    if (typed.length === 0) {
      return [];
    }
    const {joined} = index(query);
    const score = (name: Words, context: Words): number => {
      if (name.joined.startsWith(joined)) {
        return name.joined === joined ? 4 : 3;
      }
      const missing = typed.filter(word => !has(name, word));
      if (missing.length === 0) {
        return 2;
      }
      return missing.length < typed.length &&
        missing.every(word => has(context, word))
        ? 1
        : 0;
    };
    entries ??= zones.flatMap(entriesOf);
    const scored = entries
      .map(({place, names, context}) => ({
        place,
        points: Math.max(...names.map(name => score(name, context))),
      }))
      .sort((a, b) => b.points - a.points);
    // A name that has every word beats any that needs its surroundings to match.
    const least = scored[0]?.points > 1 ? 2 : 1;
    return scored.filter(({points}) => points >= least).map(({place}) => place);
  };
}
