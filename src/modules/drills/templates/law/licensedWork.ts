import * as v from 'valibot';
import { LICENSED_JOBS, UNLICENSED_JOBS } from '../../../electrical';
import { defineTemplate } from '../../template';
import { NO_SETUP, oddOneOut } from '../shared/judged';
import { pickedBy } from '../shared/pickedBy';

const SKILL = 'licensed-work';
const SITE = '一般用電気工作物の工事で行う';

const allJobs = () => [...LICENSED_JOBS, ...UNLICENSED_JOBS];

function judge(job: string) {
  const found = allJobs().find(one => one.job === job);
  if (!found) throw new Error(`${job} is in neither list of jobs`);
  const holds = LICENSED_JOBS.includes(found);
  const verdict = holds ? 'には，資格が要る' : 'は，資格がなくてもできる';
  return { holds, text: `${job}。`, reason: `${found.rule}${verdict}。` };
}

const TEACHING = {
  point: '欠陥が感電や火災に直結する作業は，電気工事士に限られる。',
  working: [
    '電線の接続や固定，電線管の加工と通線，配線器具や金属製ボックスの取付け，接地極の埋設には，資格が要る。',
    'プラグへのコードの接続，機器の端子へのねじ止め，電力量計の取付け，36 V 以下の電鈴の配線，柱や地中の管の設置，露出型器具の取換えには，要らない。',
  ],
  remember: '建物の配線そのものと，接地極に手を付ける作業は，電気工事士の仕事。',
  source: '電気工事士法施行令 第1条，同法施行規則 第2条',
};

const oneJob = oddOneOut({
  id: 'licensed-job',
  skill: SKILL,
  ...NO_SETUP,
  work: v.string(),
  candidates: () => allJobs().map(({ job }) => job),
  judge,
  frame: () => ({
    lead: `${SITE}次の作業のうち，「電気工事士法」により電気工事士の資格を`,
    words: ['**必要とする**', '必要としない'],
    ...TEACHING,
  }),
});

const pairOfJobs = defineTemplate({
  id: 'licensed-job-pair',
  skill: SKILL,
  givens: v.object({ licensed: v.boolean(), pairs: v.array(v.array(v.string())) }),
  roll(random) {
    const licensed = random.chance(0.65);
    const [wanted = [], others = []] = (
      licensed ? [LICENSED_JOBS, UNLICENSED_JOBS] : [UNLICENSED_JOBS, LICENSED_JOBS]
    ).map(jobs => random.sample(jobs, 4).map(({ job }) => job));
    const mixed = (at: number) =>
      random.shuffle([wanted, others].flatMap(jobs => jobs.slice(at, at + 1)));
    return {
      licensed,
      pairs: random.shuffle([wanted.slice(2), others.slice(2), mixed(0), mixed(1)]),
    };
  },
  ask({ licensed, pairs }) {
    const lines = (pair: string[], part: 'text' | 'reason') =>
      pair.map((job, at) => `${'ab'.charAt(at)}：${judge(job)[part]}`).join('\n');
    return {
      stem: `${SITE}作業 a，b を組み合わせた。「電気工事士法」により，どちらの作業も電気工事士の資格を${licensed ? '**必要とする**' : '必要としない'}ものは。`,
      ...pickedBy(
        pairs,
        pair => pair.every(job => judge(job).holds === licensed),
        pair => ({ text: lines(pair, 'text'), reason: lines(pair, 'reason') }),
      ).options,
      ...TEACHING,
    };
  },
});

export const licensedWorkTemplates = [oneJob, pairOfJobs];
