import * as v from 'valibot';
import type { Option } from '../../../course';
import type { Random } from '../../../random';
import type { Draft } from '../../draft';
import { defineTemplate } from '../../template';

/** A piece of work, as a rule table judges it. */
export interface Verdict extends Option {
  holds: boolean;
  /** No two works in one question are about the same thing, or share a reason. */
  about?: string;
}

interface Framing extends Omit<Draft, 'stem' | 'key' | 'wrong'> {
  /** The stem, up to the word that says which kind of work is wanted. */
  lead: string;
  words?: readonly [holds: string, fails: string];
  proviso?: string;
}

/** `Setup` is what the stem says of all four works. */
interface Rule<Work, Setup = undefined> {
  id: string;
  skill: string;
  setup: v.GenericSchema<unknown, Setup>;
  work: v.GenericSchema<unknown, Work>;
  rollSetup(random: Random): NoInfer<Setup>;
  candidates(random: Random, setup: NoInfer<Setup>): readonly NoInfer<Work>[];
  judge(work: NoInfer<Work>, setup: NoInfer<Setup>): Verdict;
  frame(setup: NoInfer<Setup>): Framing;
}

export const NO_SETUP = { setup: v.undefined(), rollSetup: () => undefined };
export const MAY_INSTALL = ['**施設できる**', '施設できない'] as const;
export const MAY_OMIT = ['**省略できる**', '省略できない'] as const;

const LETTERS = ['a', 'b', 'c', 'd'];
const LETTER_SETS = 'a b c d ab ac ad bc bd cd abc abd acd bcd'.split(' ');

const clash = (one: Verdict, other: Verdict) =>
  one.reason === other.reason || (one.about !== undefined && one.about === other.about);

/** The first four of the pool that go together, if `holding` of them can hold. */
function fourOf<Judged extends Verdict>(pool: Judged[], holding: number): Judged[] | undefined {
  const taken: Judged[] = [];
  for (const next of pool) {
    const room = next.holds ? holding : LETTERS.length - holding;
    const alike = taken.filter(one => one.holds === next.holds);
    if (alike.length < room && !taken.some(one => clash(one, next))) taken.push(next);
  }
  return taken.length === LETTERS.length ? taken : undefined;
}

function framed(framing: Framing, wanted: boolean, asking: string) {
  const { lead, words = ['適切な', '不適切な'], proviso, ...teaching } = framing;
  const question = `${lead}${words[wanted ? 0 : 1]}${asking}`;
  return { ...teaching, stem: proviso ? `${question}\nただし，${proviso}` : question };
}

interface Form {
  suffix: string;
  /** How many of the four works may hold. */
  holdings: number[];
  ask(verdicts: Verdict[], framing: Framing, decoys: string[]): Draft;
}

function templateOf<Work, Setup>(rule: Rule<Work, Setup>, form: Form) {
  return defineTemplate({
    id: `${rule.id}${form.suffix}`,
    skill: rule.skill,
    givens: v.object({
      setup: v.optional(v.unknown()),
      works: v.pipe(v.array(rule.work), v.length(LETTERS.length)),
      decoys: v.optional(v.array(v.picklist(LETTER_SETS)), LETTER_SETS),
    }),
    roll(random) {
      const setup = rule.rollSetup(random);
      const pool = random
        .shuffle(rule.candidates(random, setup))
        .map(work => ({ ...rule.judge(work, setup), work }));
      const four = random
        .shuffle(form.holdings)
        .map(holding => fourOf(pool, holding))
        .find(Boolean);
      const works = four && random.shuffle(four).map(({ work }) => work);
      return works && { setup, works, decoys: random.shuffle(LETTER_SETS) };
    },
    ask({ setup: given, works, decoys }) {
      const setup = v.parse(rule.setup, given);
      const verdicts = works.map(work => rule.judge(work, setup));
      return form.ask(verdicts, rule.frame(setup), decoys);
    },
  });
}

const ODD_ONE_OUT: Form = {
  suffix: '',
  holdings: [1, 3],
  ask(verdicts, framing) {
    const key = verdicts.find(
      one => verdicts.filter(({ holds }) => holds === one.holds).length < 2,
    );
    if (!key) throw new Error('Exactly one of the four works must be judged unlike the rest');
    const wrong = verdicts.filter(one => one !== key);
    return { ...framed(framing, key.holds, 'ものは。'), key, wrong };
  },
};

const ALL_THAT_HOLD: Form = {
  suffix: '-all',
  holdings: [1, 2, 2, 2, 3],
  ask(verdicts, framing, decoys) {
    const holding = LETTERS.filter((_, at) => verdicts[at]?.holds).join('');
    const option = (set: string): Option => {
      const extra = [...set].filter(letter => !holding.includes(letter)).join('，');
      const missing = [...holding].filter(letter => !set.includes(letter)).join('，');
      const slips = [
        extra && `${extra} は当てはまらない。`,
        missing && `${missing} が抜けている。`,
      ];
      return {
        text: set.length > 1 ? [...set].join('，') : `${set} のみ`,
        rank: LETTER_SETS.indexOf(set),
        reason: slips.join('') || '当てはまるものを，過不足なく選んでいる。',
      };
    };
    const lettered = (part: 'text' | 'reason') =>
      verdicts.map((verdict, at) => `${LETTERS[at]}：${verdict[part]}`);
    const asking = ['ものを，a～d から全て選んだ組合せは。', ...lettered('text')].join('\n');
    return {
      ...framed(framing, true, asking),
      key: option(holding),
      wrong: decoys.map(option),
      working: lettered('reason'),
    };
  },
};

/** Three works that the rule judges alike, and the key. Its verdict sets the stem's polarity. */
export const oddOneOut = <Work, Setup>(rule: Rule<Work, Setup>) => templateOf(rule, ODD_ONE_OUT);

/** That, and the paper's rarer form: pick every lettered work that holds. */
export const bothForms = <Work, Setup>(rule: Rule<Work, Setup>) => [
  oddOneOut(rule),
  templateOf(rule, ALL_THAT_HOLD),
];
