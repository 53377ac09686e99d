import * as v from 'valibot';
import type { Random } from '../../../../random';
import type { Draft } from '../../../draft';
import type { Outcome } from '../../../numeric';
import { defineTemplate } from '../../../template';
import { positive } from '../../shared/givens';
import { say } from '../../shared/wording';
import { numberChoices } from '../choices';
import { until } from '../givens';
import { ladder } from '../schematic/ladder';
import { energised, parallel, part, resistorOf, series } from '../schematic/net';
import { stacked } from '../schematic/panel';
import { voltageShares } from './figures';
import { livePart } from './reduction';
import { rollOhms } from './shapes';

/** An ammeter reads `amps` in `metered`, which has `beside` in parallel and `main` in series. */
const circuit = v.object({ metered: positive, beside: positive, main: positive, amps: positive });
type Circuit = v.InferOutput<typeof circuit>;

const rollCircuit = (random: Random) =>
  until(
    () => {
      const [metered = 0, beside = 0, main = 0] = rollOhms(random);
      return { metered, beside, main, amps: random.int(1, 4) };
    },
    ({ metered, beside, main, amps }) =>
      new Set([metered, beside, main]).size === 3 &&
      main * (metered + beside) !== metered * beside &&
      Number.isInteger((amps * metered) / beside) &&
      amps * (metered + main + (main * metered) / beside) <= 240,
  );

function trace({ metered, beside, main, amps }: Circuit, withVoltmeter = false) {
  const [ammeter, resistor] = [part('ammeter'), resistorOf(main)];
  const net = series(
    withVoltmeter ? parallel(part('voltmeter'), resistor) : resistor,
    parallel(series(resistorOf(metered), ammeter), resistorOf(beside)),
  );
  const volts = amps / energised(net, 1).amps(ammeter);
  const solved = energised(net, volts);
  const { totalAmps } = solved;
  const pairVolts = amps * metered;
  const wrongAmps: Outcome[] = [
    [amps, say`電流計の ${amps} A だけが ${main} Ω を流れるとした値である。`],
    [2 * amps, say`${beside} Ω にも同じ ${amps} A が流れるとした値である。`],
    [totalAmps - amps, say`${beside} Ω の電流だけが ${main} Ω を流れるとした値である。`],
    [amps + (amps * beside) / metered, '電流が抵抗に比例して分かれるとした値である。'],
  ];
  return {
    volts,
    totalAmps,
    pairVolts,
    mainVolts: solved.volts(resistor),
    mainWatts: solved.watts(resistor),
    slips: (from: (wrong: number) => number) =>
      wrongAmps.map(([wrong, why]): Outcome => [from(wrong), why]),
    asking: (wanted: string, lastStep: string) => ({
      stem: say`図の直流回路で，電流計が ${amps} A を示している。${wanted}は。`,
      figure: stacked(ladder([{ along: net }], { source: { kind: 'dc', label: 'E［V］' } })),
      point: '電流のわかっている枝から出発し，電源の側へさかのぼる。',
      working: [
        say`並列部分の電圧：${amps}×${metered} = ${pairVolts} V`,
        say`${beside} Ω の電流：{${pairVolts}}/{${beside}} = ${totalAmps - amps} A`,
        say`${main} Ω の電流：${amps}+${totalAmps - amps} = ${totalAmps} A`,
        lastStep,
      ],
      remember: '並列の枝には同じ電圧が加わり，枝の電流の和が合流後の電流になる。',
      explanationFigure: voltageShares(livePart(net), volts),
      source: 'オームの法則，キルヒホッフの法則',
    }),
  };
}

function askVoltmeter(givens: Circuit): Draft {
  const { volts, totalAmps, pairVolts, mainVolts, slips, asking } = trace(givens, true);
  const { main } = givens;
  return {
    ...asking('電圧計が示す値［V］', say`電圧計：${totalAmps}×${main} = ${mainVolts} V`),
    ...numberChoices(
      [mainVolts, say`2 本の枝の合計 ${totalAmps} A が ${main} Ω を流れる。`],
      [
        ...slips(wrong => wrong * main),
        [volts, '電源の電圧 E である。'],
        [pairVolts, '電流計のある並列部分の電圧である。'],
        [
          totalAmps * (main + givens.metered),
          say`${givens.metered} Ω も直列に数えて，全体の電流を掛けた値である。`,
        ],
      ],
    ),
  };
}

function askSource(givens: Circuit): Draft {
  const { volts, totalAmps, pairVolts, mainVolts, slips, asking } = trace(givens);
  const { main, metered, beside } = givens;
  return {
    ...asking('電源の電圧 E［V］', say`E = ${totalAmps}×${main}+${pairVolts} = ${volts} V`),
    ...numberChoices(
      [volts, say`${main} Ω の ${mainVolts} V と，並列部分の ${pairVolts} V の和である。`],
      [
        [mainVolts, '並列部分の電圧を足し忘れている。'],
        [volts + pairVolts, '並列部分の電圧を，枝ごとに 2 回足している。'],
        ...slips(wrong => wrong * main + pairVolts),
        [
          totalAmps * (main + metered + beside),
          '3 個の抵抗をすべて直列として，全体の電流を掛けた値である。',
        ],
      ],
    ),
  };
}

function askPower(givens: Circuit): Draft {
  const { volts, totalAmps, mainVolts, mainWatts, slips, asking } = trace(givens);
  const { main } = givens;
  return {
    ...asking(
      say`${main} Ω の抵抗が消費する電力［W］`,
      say`P = I²R = ${totalAmps}²×${main} = ${mainWatts} W`,
    ),
    ...numberChoices(
      [mainWatts, say`2 本の枝の合計 ${totalAmps} A を 2 乗して，${main} Ω を掛けた値である。`],
      [
        ...slips(wrong => wrong ** 2 * main),
        [volts * totalAmps, '回路全体の消費電力である。'],
        [volts ** 2 / main, say`電源の電圧がすべて ${main} Ω に加わるとした値である。`],
        [mainVolts, '電流を 2 乗していない。'],
        [2 * mainVolts, '電流を 2 乗せず，2 倍している。'],
        [volts * totalAmps - mainWatts, '並列部分の 2 個の抵抗が消費する電力である。'],
      ],
    ),
  };
}

export const meterReadings = [
  { id: 'voltmeter-from-ammeter', skill: 'dc-current-division', ask: askVoltmeter },
  { id: 'source-from-ammeter', skill: 'dc-current-division', ask: askSource },
  { id: 'power-from-ammeter', skill: 'dc-resistor-power', ask: askPower },
].map(template => defineTemplate({ ...template, givens: circuit, roll: rollCircuit }));
