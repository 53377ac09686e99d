import { keysOf } from '../../../lists';
import type { Plan } from '../../../plan';
import type { Setting } from '../../template';
import { survey } from './forms';
import { GEAR } from './gear';
import { JOBS } from './jobs';
import { runName } from './rooms';
import { USED_ON, worksOn } from './site';
import { candidate } from './sorting';
import type { Candidate, Sorting } from './sorting';
import { surveyed } from './surveyDevices';
import { isPiped, neverUsedBy, usedBy, WORKS } from './works';
import type { Gear, Work } from './works';

/** The conduits, and the trough, that no run of the plan is in. */
export const absentWorks = (plan: Plan) =>
  keysOf(WORKS).filter(work => isPiped(work) && !worksOn(plan).includes(work));

function withCode(work: Work) {
  const { name, code } = WORKS[work];
  return name === code ? name : `${name}（${code}）`;
}

export const absence = (work: Work) => `この配線図に，${withCode(work)}の傍記はない。`;

/** A tool or part is only counted out when no work of the plan could use it. */
function unusedWith(plan: Plan, absent: Work, gear: Gear) {
  const present = worksOn(plan).filter(work => usedBy(work, gear).length);
  return usedBy(absent, gear).filter(({ picture }) =>
    present.every(work => neverUsedBy(work, gear).includes(picture)),
  );
}

function candidatesOn(plan: Plan, gear: Gear, item: Setting['item']): Candidate[] {
  const all = [
    ...USED_ON[gear](plan).map(({ picture, job, run }) =>
      candidate(item(picture), true, `${runName(plan, run)}で，${JOBS[job]}に使う。`),
    ),
    ...absentWorks(plan).flatMap(work =>
      unusedWith(plan, work, gear)
        .map(({ picture }) => item(picture))
        .map(one => candidate(one, false, one.use + absence(work))),
    ),
    ...(gear === 'parts' ? surveyed(plan, ['pic_vvf_joint_box', 'pic_pull_box'], item) : []),
  ];
  return all.filter(one => all.find(({ id }) => id === one.id) === one);
}

const gearSurvey =
  (gear: Gear) =>
  (plan: Plan, item: Setting['item']): Sorting => {
    const { noun, remember } = GEAR[gear];
    const stem = (verb: string) => `この配線図の図記号と傍記から判断して，施工に${verb}${noun}は。`;
    const piped = worksOn(plan).filter(isPiped);
    return {
      candidates: candidatesOn(plan, gear, item),
      askFit: stem('**使用される**'),
      askMisfit: stem('使用されることのない'),
      teach: key => ({
        point: `この配線図の工事では，${key.name}${key.fits ? 'を使う' : 'は使わない'}。`,
        working: [
          `傍記のかっこの中を拾うと，${piped.map(withCode).join('，')}がある。`,
          `${key.name}：${key.reason}`,
        ],
        remember,
      }),
    };
  };

export const gearSurveys = [
  survey({ skill: 'survey-materials' }, gearSurvey('parts')),
  survey({ skill: 'tools-for-plan-work', id: 'survey-tools' }, gearSurvey('tools')),
];
