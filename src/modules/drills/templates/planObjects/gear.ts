import { CONDUIT_TYPES, labelOf } from '../../../plan';
import { atCallout } from './forms';
import type { Sortings, Spot } from './forms';
import { JOBS } from './jobs';
import { usedAt, workAt } from './site';
import { candidate } from './sorting';
import type { Candidate, Sorting } from './sorting';
import { isPipe, listed, neverUsedBy, WORKS } from './works';
import type { Gear, Use, Work } from './works';

export const GEAR = {
  tools: {
    noun: '工具',
    remember:
      'ベンダとリーマは金属管，トーチランプと面取器は VE 管。ねじ切り器は，ねじなし管（E）には使わない。',
  },
  parts: {
    noun: '材料',
    remember: '附属品は口を見る。止めねじは E，らせんの溝は F2，滑らかな樹脂は VE，爪は PF。',
  },
};

/** What the sheet says of the spot, and the name of what is laid there. */
function readingAt(work: Work, { plan, target, item, mark }: Spot) {
  const { name, code } = WORKS[work];
  if (target.type !== 'run') return { name, reading: `${mark}は，${code}である。` };
  const { conduit } = target.run;
  const label = labelOf(plan, target.run).conduit;
  const laid = conduit ? item(CONDUIT_TYPES[conduit.type].symbol).name : name;
  const reading = label
    ? `${mark}の傍記 ${label} は，${laid}を表す。`
    : `${mark}は管の傍記がない実線なので，${laid}の天井隠ぺい配線である。`;
  return { name: laid, reading };
}

function sortingOf(gear: Gear, work: Work, uses: Use[], spot: Spot): Sorting {
  const { plan, target, item } = spot;
  const { name, reading } = readingAt(work, spot);
  const used = ({ job, picture }: Use) =>
    candidate(item(picture), true, `この工事で，${JOBS[job]}に使う。${item(picture).clue}`);
  const unused = (picture: string) =>
    candidate(item(picture), false, `${item(picture).use}${name}の工事には使わない。`);
  const kit = usedAt(plan, target, gear).map(({ picture }) => item(picture).name);
  const inConduit = target.type === 'run' && target.run.conduit;
  return {
    candidates: [...uses.map(used), ...neverUsedBy(work, gear).map(unused)],
    teach: key => ({
      point: `${spot.mark}の部分の工事では，${key.name}${key.fits ? 'を使う' : 'は使わない'}。`,
      working: [
        reading,
        WORKS[work].nature,
        ...(kit.length > 1 ? [`使う${GEAR[gear].noun}は，${kit.join('，')}など。`] : []),
      ],
      remember: inConduit ? GEAR[gear].remember : `${key.name}は，${item(key.picture).use}`,
    }),
  };
}

/** Which of the four is used, or is not. One thing alone is only asked for by its job. */
const usedOrNot = (skill: string, gear: Gear) =>
  atCallout({
    skill,
    kindOf: (plan, target) =>
      usedAt(plan, target, gear).length > 1 ? workAt(plan, target) : undefined,
    sortings(work, spot) {
      const stem = (verb: string) =>
        `${spot.mark}で示す部分を図面のとおりに施工するとき，一般に${verb}${GEAR[gear].noun}は。`;
      return {
        work: {
          ...sortingOf(gear, work, usedAt(spot.plan, spot.target, gear), spot),
          askFit: stem('**使用される**'),
          askMisfit: stem('使用されることのない'),
        },
      };
    },
  });

const JOINING = ['couple', 'toBox'];

/** A conduit's own coupling does not join it to a box, nor its connector to another length. */
const sisterParts = (work: Work, asked: Use, { item }: Spot): Candidate[] =>
  listed(WORKS[work].ownParts)
    .filter(({ job }) => job !== asked.job && JOINING.includes(job) && JOINING.includes(asked.job))
    .map(({ picture }) => item(picture))
    .map(part => candidate(part, false, `管の種類は合うが，${part.use}`));

const forJob = (skill: string, id: string, gear: Gear) =>
  atCallout({
    skill,
    id,
    kindOf: (plan, target) =>
      usedAt(plan, target, gear).length ? workAt(plan, target) : undefined,
    sortings(work, spot) {
      const sortings: Sortings = {};
      for (const use of usedAt(spot.plan, spot.target, gear)) {
        const { candidates, teach } = sortingOf(gear, work, [use], spot);
        sortings[use.job] = {
          candidates: [
            ...candidates.filter(({ picture }) => isPipe(picture) === isPipe(use.picture)),
            ...sisterParts(work, use, spot),
          ],
          askFit: `${spot.mark}で示す部分の工事で，${JOBS[use.job]}に使用する${GEAR[gear].noun}として，適切なものは。`,
          teach,
        };
      }
      return sortings;
    },
  });

export const gearTemplates = [
  usedOrNot('tools-for-plan-work', 'tools'),
  forJob('tools-for-plan-work', 'tool-for-job', 'tools'),
  usedOrNot('fittings-for-run', 'parts'),
  forJob('fittings-for-run', 'fitting-for-job', 'parts'),
];
