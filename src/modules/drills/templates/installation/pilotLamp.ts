import * as v from 'valibot';
import { PILOT_HOOKUPS, pilotCircuitState } from '../../../electrical';
import type { PilotHookup } from '../../../electrical';
import { keysOf } from '../../../lists';
import type { Random } from '../../../random';
import { defineTemplate } from '../../template';
import { rowOf } from '../shared/givens';
import { hookupName, PILOT_LAYOUTS, pilotFigure, pilotStates } from './pilotLampFigures';
import type { PilotCircuit } from './pilotLampFigures';

const SKILL = 'pilot-lamp-circuit';
const LOADS = ['換気扇', '電灯'];
const PROVISO = 'ただし，PL は 100 V 用で，その抵抗は負荷に比べて十分に大きいものとする。';

const MODES = {
  always: { name: '常時点灯', when: 'S の入・切にかかわらず', lit: [true, true] },
  together: { name: '同時点滅', when: 'S を入れている間だけ', lit: [false, true] },
  opposite: { name: '異時点滅', when: 'S を切っている間だけ', lit: [true, false] },
};

/** What a hookup does with the switch off and on; undefined when the load never runs. */
const modeOf = (hookup: PilotHookup) =>
  keysOf(MODES).find(mode =>
    [false, true].every((on, at) => {
      const { pilotLit, loadRuns } = pilotCircuitState(hookup, on);
      return loadRuns === on && pilotLit === MODES[mode].lit[at];
    }),
  );

const behaviourOf = (hookup: PilotHookup, load: string) =>
  ({
    supply: 'PL には，S を通らずにいつも電源の電圧が加わる。常時点灯の回路である。',
    load: `S を入れたときだけ，${load}と PL の両方に電圧が加わる。同時点滅の回路である。`,
    switch: `S が切のときは${load}を通るわずかな電流で光り，入にすると消える。異時点滅の回路である。`,
    series: `PL の大きな抵抗で電流がほとんど流れず，S を入れても${load}が働かない。`,
  })[hookup];

const teaching = (circuit: PilotCircuit) => ({
  point: 'パイロットランプの光り方は，何と並列につなぐかで決まる。',
  working: [
    'PL は抵抗がとても大きく，両端に電圧が加わったときだけ光る。',
    `${circuit.load}の両端には，S が入のときだけ電圧が加わる。`,
    'S の両端には切のときだけ電圧が加わり，入にすると 0 V になる。',
    '電源の両端には，S に関係なくいつも電圧がある。',
  ],
  remember: '負荷と並列は同時点滅，スイッチと並列は異時点滅，電源と並列は常時点灯。',
  explanationFigure: pilotStates(circuit),
  source: 'オームの法則（直列回路の分圧）',
});

const drawn = { load: v.picklist(LOADS), layout: rowOf(PILOT_LAYOUTS) };
const rollDrawn = (random: Random) => ({
  load: random.pick(LOADS),
  layout: random.pick(keysOf(PILOT_LAYOUTS)),
});

const pickCircuit = defineTemplate({
  id: 'pilot-lamp-pick-circuit',
  skill: SKILL,
  givens: v.object({ ...drawn, mode: rowOf(MODES), byName: v.boolean() }),
  roll: random => ({
    ...rollDrawn(random),
    mode: random.pick(keysOf(MODES)),
    byName: random.chance(0.5),
  }),
  ask({ mode, byName, load, layout }) {
    const right = PILOT_HOOKUPS.reduce((found, next) => (modeOf(next) === mode ? next : found));
    const option = (hookup: PilotHookup) => {
      const circuit = { hookup, load, layout };
      return {
        figure: pilotFigure(circuit, 170),
        name: hookupName(circuit),
        reason: behaviourOf(hookup, load),
      };
    };
    const { name, when } = MODES[mode];
    const lamp = 'パイロットランプ PL が';
    const wish = byName ? `${lamp}${name}となる` : `${when}${lamp}点灯する`;
    return {
      stem: `単相 100 V の${load}をスイッチ S で正常に入り切りでき，かつ，${wish}回路として，正しいものは。\n${PROVISO}`,
      key: option(right),
      wrong: PILOT_HOOKUPS.filter(hookup => hookup !== right).map(option),
      ...teaching({ hookup: right, load, layout }),
    };
  },
});

const readCircuit = defineTemplate({
  id: 'pilot-lamp-read-circuit',
  skill: SKILL,
  givens: v.object({ ...drawn, hookup: v.picklist(PILOT_HOOKUPS) }),
  roll: random => ({ ...rollDrawn(random), hookup: random.pick(PILOT_HOOKUPS) }),
  ask(circuit) {
    const { hookup: shown, load } = circuit;
    const option = (hookup: PilotHookup) => {
      const mode = modeOf(hookup);
      return {
        text: mode
          ? `${load}は正常に働き，PL は ${MODES[mode].when}点灯する。`
          : `${load}は正常に働かず，PL は ${MODES.together.when}点灯する。`,
        reason:
          hookup === shown
            ? behaviourOf(hookup, load)
            : `${hookupName({ hookup, load })}に入っているときの動作である。`,
      };
    };
    return {
      stem: `図の回路でスイッチ S を操作したときの，${load}とパイロットランプ PL の動作として，正しいものは。\n${PROVISO}`,
      figure: pilotFigure(circuit, 340),
      key: option(shown),
      wrong: PILOT_HOOKUPS.filter(hookup => hookup !== shown).map(option),
      ...teaching(circuit),
    };
  },
});

export const pilotLampTemplates = [pickCircuit, readCircuit];
