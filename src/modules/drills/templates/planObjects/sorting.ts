import type { Item, Option } from '../../../course';
import type { Random } from '../../../random';
import type { Draft } from '../../draft';
import { pictured } from '../../items';
import type { Setting } from '../../template';
import { publishedPaper } from '../shared/sources';
import { ROCKERS } from './families';

/** A picture that surely fits what is asked about, or surely does not. */
export interface Candidate extends Option {
  id: string;
  picture: string;
  fits: boolean;
  /** Its symbol is easily taken for the key's. */
  drawnAlike?: boolean;
}

type Teaching = Omit<Draft, 'stem' | 'key' | 'wrong'>;

/** Candidates, with a stem for each verdict that the key may have. Arguable ones are left out. */
export interface Sorting {
  candidates: Candidate[];
  askFit?: string;
  askMisfit?: string;
  teach(key: Candidate): Teaching;
}

export const CHOICE_COUNT = 4;
const PAPERS = publishedPaper('2023年上期～2025年上期');

export const candidate = (item: Item, fits: boolean, reason: string): Candidate => ({
  ...pictured(item, reason),
  id: item.id,
  picture: item.id,
  fits,
});

/** A picture, called a `noun`, and the name of what goes with it. Its id is `picture+partner`. */
export const pairOf = (
  item: Item,
  partner: Pick<Item, 'id' | 'name'>,
  fits: boolean,
  reason: string,
  noun = 'もの',
): Candidate => ({
  ...candidate(item, fits, reason),
  id: `${item.id}+${partner.id}`,
  text: `${partner.name}と，図の${noun}`,
});

/** Either tool of a group can do some of the other's work. */
const OVERLAPPING = [
  ['pic_pipe_wrench', 'pic_pump_pliers'],
  ['pic_crimper_terminal', 'pic_hydraulic_crimper'],
  ['pic_electrician_knife', 'pic_plica_knife'],
  ['pic_hacksaw', 'pic_resin_pipe_cutter', 'pic_cable_cutter', 'pic_plica_knife'],
];

const canOppose = (key: Candidate, other: Candidate) =>
  key.fits !== other.fits &&
  !OVERLAPPING.some(
    group =>
      key.picture !== other.picture && group.includes(key.picture) && group.includes(other.picture),
  );

const stemFor = (sorting: Sorting, fits: boolean) => (fits ? sorting.askFit : sorting.askMisfit);

/** The ids of a key and three to stand against it, its look-alikes first. */
export function rollChoices(sorting: Sorting, random: Random, { item }: Setting) {
  const keys = random
    .shuffle([true, false].filter(fits => stemFor(sorting, fits)))
    .flatMap(fits => random.shuffle(sorting.candidates.filter(one => one.fits === fits)));
  for (const key of keys) {
    const { lookAlikes } = item(key.picture);
    const likeness = ({ picture, drawnAlike = false }: Candidate) =>
      Number(lookAlikes.includes(picture)) + Number(drawnAlike);
    const foils = random
      .shuffle(sorting.candidates.filter(other => canOppose(key, other)))
      .sort((a, b) => likeness(b) - likeness(a));
    const choices = [key, ...foils].slice(0, CHOICE_COUNT).map(({ id }) => id);
    if (choices.length === CHOICE_COUNT) return choices;
  }
  return undefined;
}

const CONTACTS_PROVISO = '\nただし，器具の下に添えた図は，内部の接点を表す。';

/** The key is the one choice that is judged unlike the rest, and its verdict picks the stem. */
export function draftOf(sorting: Sorting, choices: readonly string[]): Draft {
  const shown = choices.map(id => {
    const found = sorting.candidates.find(one => one.id === id);
    if (!found) throw new Error(`${id} is neither plainly right nor plainly wrong here`);
    return found;
  });
  const key = shown.find(one => shown.every(other => other === one || canOppose(one, other)));
  const stem = key && stemFor(sorting, key.fits);
  if (!stem) throw new Error('Exactly one of the choices must be the answer');
  return {
    stem: stem + (shown.some(({ picture }) => picture in ROCKERS) ? CONTACTS_PROVISO : ''),
    key,
    wrong: shown.filter(one => one !== key),
    source: PAPERS,
    ...sorting.teach(key),
  };
}
