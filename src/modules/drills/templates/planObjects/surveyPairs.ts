import { unique } from '../../../lists';
import type { Plan } from '../../../plan';
import type { Setting } from '../../template';
import { survey } from './forms';
import { GEAR } from './gear';
import { JOBS } from './jobs';
import type { Job } from './jobs';
import { runName } from './rooms';
import { USED_ON } from './site';
import { pairOf } from './sorting';
import type { Candidate } from './sorting';
import { absence, absentWorks } from './surveyGear';
import { isPipe, listed, neverUsedBy, WORKS } from './works';
import type { Work } from './works';

/** A tool or part, and what it is used on. */
interface Pair {
  picture: string;
  partner: string;
  fits: boolean;
  reason: string;
}

const SLEEVE_PAIRS: Pair[] = [
  {
    picture: 'pic_crimper_ring_sleeve',
    fits: true,
    reason: 'ボックス内の電線の接続で，リングスリーブを黄色の柄の工具で圧着する。',
  },
  {
    picture: 'pic_insulating_tape',
    fits: true,
    reason: 'ボックス内の電線の接続で，圧着したリングスリーブにテープを巻いて絶縁する。',
  },
  {
    picture: 'pic_crimper_terminal',
    fits: false,
    reason: '柄が赤色の工具は裸圧着端子用である。リングスリーブは黄色の柄の工具で圧着する。',
  },
].map(pair => ({ ...pair, partner: 'pic_ring_sleeve' }));

/** The jobs that are done to the conduit or cable itself. */
const DIRECT_JOBS: Job[] = ['couple', 'toBox', 'fix', 'cut', 'ream', 'bend', 'thread'];

const pipeOf = (work: Work) => WORKS[work].ownParts.enclose;

function pairsOn(plan: Plan, item: Setting['item']): Pair[] {
  const sightings = [...USED_ON.parts(plan), ...USED_ON.tools(plan)].filter(({ job }) =>
    DIRECT_JOBS.includes(job),
  );
  const matched = sightings.map(({ picture, job, work, run }) => ({
    picture,
    partner: pipeOf(work) ?? 'pic_vvf_2c',
    fits: true,
    reason: `${runName(plan, run)}で，${JOBS[job]}に${item(picture).name}を使う。`,
  }));
  // Two kinds of conduit can be joined, so they are never called a wrong pair.
  const wrongWith = (work: Work, pictures: string[], why: (picture: string) => string) => {
    const partner = pipeOf(work);
    return pictures.flatMap(picture =>
      partner && !isPipe(picture) ? { picture, partner, fits: false, reason: why(picture) } : [],
    );
  };
  const mismatched = unique(sightings.map(({ work }) => work)).flatMap(work =>
    wrongWith(
      work,
      [...neverUsedBy(work, 'parts'), ...neverUsedBy(work, 'tools')],
      picture => `${item(picture).name}は，${item(picture).use}${WORKS[work].name}には使わない。`,
    ),
  );
  const offThePlan = absentWorks(plan).flatMap(work =>
    wrongWith(
      work,
      listed(WORKS[work].ownParts).map(({ picture }) => picture),
      () => `二つは互いに合うが，${absence(work)}`,
    ),
  );
  return [...SLEEVE_PAIRS, ...matched, ...mismatched, ...offThePlan];
}

/** The fixed figure that shows both pictures. */
export const pairFigureId = (picture: string, partner: string) =>
  `fig_pair_${picture}_and_${partner}`.replace(/pic_/g, '');

export const pairAlt = (looks: readonly string[]) => `二つの組。${looks.join('。もう一つは，')}`;

const captioned = ({ picture, partner, fits, reason }: Pair, item: Setting['item']) =>
  pairOf(item(picture), item(partner), fits, reason);

function composed(pair: Pair, item: Setting['item']): Candidate {
  const { picture, partner } = pair;
  const both = [partner, picture].map(item);
  return {
    ...captioned(pair, item),
    text: undefined,
    name: both.map(({ name }) => name).join('と'),
    figure: { image: pairFigureId(picture, partner), alt: pairAlt(both.map(({ look }) => look)) },
  };
}

const pairSurvey = (shown: typeof captioned) =>
  survey({ skill: 'survey-pairs' }, (plan, item) => {
    const pairs = pairsOn(plan, item);
    const candidates = pairs.map(pair => shown(pair, item));
    const looksOf = (key: Candidate) =>
      [pairs[candidates.indexOf(key)]?.partner ?? [], key.picture]
        .flat()
        .map(id => `${item(id).name}：${item(id).clue}`);
    return {
      candidates,
      askMisfit:
        '材料や工具を二つずつ示す。この配線図の工事で，組み合わせて使用されることのないものは。',
      teach: key => ({
        point: '二つが互いに合い，しかもこの配線図で使うものかを確かめる。',
        working: [...looksOf(key), key.reason],
        remember: `${GEAR.parts.remember}リングスリーブは黄色の柄。`,
      }),
    };
  });

/** An exam shows each pair as a fixed figure. A drill has none, so it names one of the two. */
export const surveyPairs = {
  ...pairSurvey(captioned),
  withGivens: pairSurvey(composed).withGivens,
};
