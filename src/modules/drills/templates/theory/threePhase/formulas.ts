import * as v from 'valibot';
import { threePhaseLoad } from '../../../../electrical/theory';
import type { ThreePhaseConnection } from '../../../../electrical/theory';
import type { Outcome } from '../../../numeric';
import { defineTemplate } from '../../../template';
import { firstSlip } from '../givens';
import { stacked } from '../schematic/panel';
import { RULES, THREE_PHASE_SOURCE } from './balanced';
import { CONNECTION_NAMES, threePhaseFigure } from './figure';
import { multipleChoices, multipleText, ROOT_3 } from './multiples';

const ASKED = ['amps', 'watts'] as const;

const SLIPS: Record<ThreePhaseConnection, Record<(typeof ASKED)[number], Outcome[]>> = {
  star: {
    amps: [
      [1, '線間電圧をそのまま 1 相に加えている。'],
      [1 / 2, '線間電圧が 2 つの相に半分ずつ加わるとしている。'],
      [ROOT_3, 'Δ 結線のときの線電流である。'],
      [1 / 3, '線間電圧を，√3 でなく 3 で割っている。'],
    ],
    watts: [
      [3, 'Δ 結線のときの電力である。'],
      [1 / 3, '1 相分の電力である。'],
      [ROOT_3, '√3 EI の I に，E÷R を入れている。'],
      [3 / 4, '相電圧を，線間電圧の半分としている。'],
    ],
  },
  delta: {
    amps: [
      [1, '1 相を流れる相電流である。'],
      [1 / ROOT_3, 'Y 結線のときの線電流である。'],
      [2, '位相の違う 2 つの相電流を，そのまま足している。'],
      [3, '相電流に，√3 でなく 3 を掛けている。'],
    ],
    watts: [
      [1, '1 相分の電力である。'],
      [ROOT_3, '1 相の電力を，3 倍でなく √3 倍している。'],
      [1 / 3, 'Y 結線のときの 1 相分の電力である。'],
      [2, '2 相分しか足していない。'],
    ],
  },
};

const formulaTemplate = (connection: ThreePhaseConnection, skill: string) =>
  defineTemplate({
    id: `${connection}-formula`,
    skill,
    givens: v.object({ asked: v.picklist(ASKED), firstSlip }),
    roll: random => ({ asked: random.pick(ASKED), firstSlip: random.int(0, 3) }),
    ask({ asked, firstSlip: first }) {
      const find = threePhaseLoad(connection, { lineVolts: 1, resistance: 1, reactance: 0 });
      const isCurrent = asked === 'amps';
      const multiple = find(isCurrent ? 'lineAmps' : 'totalWatts');
      const lastStep = isCurrent
        ? `線電流は相電流${connection === 'star' ? 'と同じ' : 'の √3 倍'}`
        : `全体の電力は，1 相の ${multipleText('watts', find('watts'))} の 3 倍`;
      const current = isCurrent ? 'I［A］' : undefined;
      return {
        stem: `図のように，R［Ω］の抵抗 3 個を ${CONNECTION_NAMES[connection]}にして，線間電圧 E［V］の三相電源につないだ。${isCurrent ? '線電流 I［A］' : '負荷全体の消費電力［W］'}を表す式は。`,
        figure: stacked(
          threePhaseFigure({ connection, volts: 'E［V］', resistance: 'R［Ω］', current }),
        ),
        ...multipleChoices(
          asked,
          [multiple, `${lastStep}である。`],
          SLIPS[connection][asked],
          first,
        ),
        point: '1 相だけを取り出して，相電圧，相電流の順に求める。',
        working: [
          `相電圧は ${multipleText('volts', find('volts'))}，相電流は ${multipleText('amps', find('amps'))}。`,
          `${lastStep}：${multipleText(asked, multiple)}`,
        ],
        remember: RULES[connection],
        source: THREE_PHASE_SOURCE,
      };
    },
  });

export const balancedFormulas = [
  formulaTemplate('star', 'star-current-voltage'),
  formulaTemplate('delta', 'delta-power'),
];
