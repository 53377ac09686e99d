import { insulationBandOf, LEAST_INSULATION_MEGOHMS, MOST_LEAKAGE_MA } from '../../../electrical';
import { keysOf } from '../../../lists';
import { SUPPLY_SYSTEMS, supplyAt } from '../../../plan';
import type { Supply } from '../../../plan';
import type { Outcome } from '../../numeric';
import { BAND_WORDS } from '../inspection/circuits';
import { threeWireFigure } from '../inspection/figures';
import { crossedBlanks } from '../shared/crossed';
import { inTenths } from './choices';
import type { Reader, Spot } from './onPlan';
import { supplyName } from './sheet';

const WHY_TO_EARTH: Record<Supply, string> = {
  '1p100': '2 本のうち 1 本を接地してあるので',
  '1p200': '単相3線式は中性線を接地してあるので，線間が 200 V でも',
  '1p3w': '単相3線式は中性線を接地してあるので',
  '3p200': '三相3線式は 3 本のうち 1 本を接地してあるので',
};

/** A circuit in a diagram, or a run that shows its circuit's letter. */
function circuitAt({ plan, target }: Spot) {
  const lettered = target.type === 'run' && (target.run.arrowTo ?? target.run.letterAt);
  if (!lettered && target.type !== 'branch') return [];
  const { line, board, branch, supply, volts, voltsToEarth } = supplyAt(plan, target.id);
  if (line !== 'power' || !branch) return [];

  const band = insulationBandOf({ workingV: volts, toEarthV: voltsToEarth });
  const megohms = LEAST_INSULATION_MEGOHMS[band];
  const toEarth = `${WHY_TO_EARTH[supply]}，対地電圧は ${voltsToEarth} V である。`;
  const verdict = `${BAND_WORDS[band]}なので，${megohms} MΩ 以上が必要である。`;
  const teaching = () => ({
    point: '絶縁抵抗の下限は，線間の電圧だけでなく，対地電圧を見て決める。',
    working: [
      `結線図で回路 ${branch.letter} をたどると，${SUPPLY_SYSTEMS[board.supply].code} の電源から取った${supplyName(supply)} の回路である。`,
      toEarth,
      verdict,
    ],
    remember: '1φ3W から取れば，100 V も 200 V も 0.1 MΩ。3φ3W の 200 V は 0.2 MΩ。',
    explanationFigure: board.supply === '1p3w' ? threeWireFigure() : undefined,
    source: '電技省令 第58条',
  });
  return [{ supply, voltsToEarth, megohms, toEarth, verdict, teaching }];
}

const SPANS = { earth: '電路と大地との間', wires: '電線相互間' };

export const insulationLimit: Reader = spot =>
  circuitAt(spot).flatMap(({ supply, megohms, verdict, teaching }) =>
    keysOf(SPANS).map(asks => ({
      asks,
      about: supply,
      pose: () => ({
        stem: `回路で，${SPANS[asks]}に最低限必要な絶縁抵抗値［MΩ］は。`,
        ...inTenths(
          [megohms, verdict],
          [
            ...keysOf(BAND_WORDS).map((band): Outcome => [
              LEAST_INSULATION_MEGOHMS[band],
              `${BAND_WORDS[band]}の場合の下限である。`,
            ]),
            [MOST_LEAKAGE_MA, `漏えい電流の上限 ${MOST_LEAKAGE_MA} mA との混同である。`],
          ],
        ),
        ...teaching(),
      }),
    })),
  );

const { lowToEarth, highToEarth } = LEAST_INSULATION_MEGOHMS;

export const voltageAndInsulation: Reader = spot =>
  circuitAt(spot).map(({ supply, voltsToEarth, megohms, toEarth, verdict, teaching }) => ({
    asks: 'pair',
    about: supply,
    pose: () => ({
      stem: '回路の対地電圧と，絶縁抵抗値の下限の組合せは。',
      ...crossedBlanks(
        { right: voltsToEarth, wrong: voltsToEarth === 100 ? 200 : 100, slip: toEarth },
        { right: megohms, wrong: megohms === lowToEarth ? highToEarth : lowToEarth, slip: verdict },
        '対地電圧も，その区分の下限も合う。',
        (volts, least) => `${volts} V，${least} MΩ`,
      ),
      ...teaching(),
    }),
  }));
