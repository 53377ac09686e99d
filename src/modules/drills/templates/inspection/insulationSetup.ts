import * as v from 'valibot';
import type { Option } from '../../../course';
import { CHOICE_WIDTH } from '../../../drawing/meters';
import { insulationSetupFor } from '../../../electrical';
import type { InsulationSetup, InsulationTarget } from '../../../electrical';
import { keysOf } from '../../../lists';
import { defineTemplate } from '../../template';
import { crossed } from '../shared/crossed';
import { rowOf } from '../shared/givens';
import { publishedPaper } from '../shared/sources';
import { insulationGuideFigure, insulationTestFigure } from './figures';

const SKILL = 'insulation-test-setup';
export const TARGETS = { toEarth: '電路と大地との間', betweenWires: '電線相互間' };

const ASPECTS = ['leads', 'switchOn', 'loadIn'] as const;
type Aspect = (typeof ASPECTS)[number];

const target = rowOf(TARGETS);
const aspect = v.picklist(ASPECTS);

export const setupWords = ({ leads, switchOn, loadIn }: InsulationSetup) => ({
  leads: leads === 'toEarth' ? 'L を電線に，E を大地につなぐ' : 'L と E を別々の電線につなぐ',
  switchOn: `「${switchOn ? '入' : '切'}」にする`,
  loadIn: loadIn ? 'つないでおく' : '取り外しておく',
});

function spoilt(wanted: InsulationTarget, slips: readonly Aspect[]): InsulationSetup {
  const { switchOn, loadIn } = insulationSetupFor(wanted);
  const other = wanted === 'toEarth' ? 'betweenWires' : 'toEarth';
  return {
    leads: slips.includes('leads') ? other : wanted,
    switchOn: switchOn !== slips.includes('switchOn'),
    loadIn: loadIn !== slips.includes('loadIn'),
  };
}

/** In the drawn test to earth, the lamp carries the voltage round a switch that is left off. */
const plainSlips = (wanted: InsulationTarget) =>
  ASPECTS.filter(one => one !== 'switchOn' || wanted === 'betweenWires');

const slipReasons = (wanted: InsulationTarget): Record<Aspect, string> => ({
  leads: `${TARGETS[spoilt(wanted, ['leads']).leads]}を測るつなぎ方である。`,
  switchOn: '点滅器が「切」では，その先の配線を確実には測れない。',
  loadIn:
    wanted === 'toEarth'
      ? '負荷を外すと，機器の絶縁不良を見落とす。'
      : '負荷があると，負荷そのものの抵抗を測ってしまう。',
});

const situation = (wanted: InsulationTarget) =>
  `開閉器を切って停電させた電灯回路で，${wanted === 'toEarth' ? '負荷も含めた' : '配線全体の'}${TARGETS[wanted]}の絶縁抵抗を測る。`;

const pointOf = (wanted: InsulationTarget) =>
  `${TARGETS[wanted]}を測るときは，点滅器を「入」にし，負荷は${setupWords(insulationSetupFor(wanted)).loadIn}。`;

const SOUND = '配線の末端まで測定電圧が届き，目的の絶縁だけを測れる。';

const teaching = (wanted: InsulationTarget) => ({
  point: pointOf(wanted),
  working: [
    `絶縁抵抗計は，${setupWords(insulationSetupFor(wanted)).leads}。`,
    slipReasons(wanted).switchOn,
    slipReasons(wanted).loadIn,
  ],
  remember: '点滅器はいつも「入」。負荷は，大地との間なら付け，電線相互間なら外す。',
  explanationFigure: insulationGuideFigure(wanted),
  source: wanted === 'toEarth' ? publishedPaper('2021年下期') : '電技省令 第58条，オームの法則',
});

const pickDrawing = defineTemplate({
  id: 'insulation-setup-drawn',
  skill: SKILL,
  givens: v.object({ target, decoys: v.array(v.array(aspect)) }),
  roll(random) {
    const wanted = random.pick(keysOf(TARGETS));
    const singles = plainSlips(wanted).map(one => [one]);
    const doubles = ASPECTS.map(one => ASPECTS.filter(other => other !== one));
    return { target: wanted, decoys: random.sample([...singles, ...doubles], 3) };
  },
  ask({ target: wanted, decoys }) {
    const option = (slips: Aspect[]): Option => {
      const setup = spoilt(wanted, slips);
      return {
        figure: insulationTestFigure(setup, CHOICE_WIDTH),
        name: `${TARGETS[setup.leads]}に接続`,
        reason: slips.map(slip => slipReasons(wanted)[slip]).join('') || SOUND,
      };
    };
    return {
      stem: `${situation(wanted)}測り方として，適切なものは。`,
      key: option([]),
      wrong: decoys.map(option),
      ...teaching(wanted),
    };
  },
});

const mendDrawing = defineTemplate({
  id: 'insulation-setup-mend',
  skill: SKILL,
  givens: v.object({ target, slip: v.optional(aspect) }),
  roll(random) {
    const wanted = random.pick(keysOf(TARGETS));
    return { target: wanted, slip: random.pick([...plainSlips(wanted), undefined]) };
  },
  ask({ target: wanted, slip }) {
    const names = { leads: 'リード線のつなぎ先', switchOn: '点滅器の状態', loadIn: '電球の扱い' };
    const proper = setupWords(insulationSetupFor(wanted));
    const option = (blamed?: Aspect): Option => {
      if (!blamed) {
        return {
          text: '直す必要のある点はない。',
          reason: slip ? `${names[slip]}に誤りがある。` : SOUND,
        };
      }
      return {
        text: `${names[blamed]}を直す。`,
        reason:
          blamed === slip
            ? slipReasons(wanted)[blamed]
            : `図のとおり，${proper[blamed]}のが正しい。`,
      };
    };
    return {
      stem: `${situation(wanted)}図のように準備したときの判断として，適切なものは。`,
      figure: insulationTestFigure(spoilt(wanted, slip ? [slip] : [])),
      key: option(slip),
      wrong: [...ASPECTS, undefined].filter(one => one !== slip).map(option),
      ...teaching(wanted),
    };
  },
});

const inWords = defineTemplate({
  id: 'insulation-setup-in-words',
  skill: SKILL,
  givens: v.object({ target }),
  roll: random => ({ target: random.pick(keysOf(TARGETS)) }),
  ask: ({ target: wanted }) => ({
    stem: `${situation(wanted)}点滅器と負荷の扱いとして，適切なものは。`,
    ...crossed(
      (['switchOn', 'loadIn'] as const).map(one => ({
        right: setupWords(insulationSetupFor(wanted))[one],
        wrong: setupWords(spoilt(wanted, [one]))[one],
        slip: slipReasons(wanted)[one],
      })),
      ([switches, loads]) => `点滅器は${switches}。負荷は${loads}。`,
      SOUND,
    ),
    ...teaching(wanted),
  }),
});

export const insulationSetupTemplates = [pickDrawing, mendDrawing, inWords];
