import * as v from 'valibot';
import { lineArt, STRESS } from '../../../../drawing';
import { AC_ELEMENTS } from '../../../../electrical/theory';
import type { AcElement } from '../../../../electrical/theory';
import { keysOf } from '../../../../lists';
import { defineTemplate } from '../../../template';
import { startingAt } from '../choices';
import { firstSlip } from '../givens';
import { KINDS, part } from '../schematic/net';
import { stacked, WIDTH } from '../schematic/panel';
import type { Panel } from '../schematic/panel';
import { onSupply } from './loads';
import { waves } from './waves';

/** By how many degrees the current leads, what that is called, and which load does it. */
const PHASES = [
  { lead: -90, name: '電流が 90° 遅れる', load: 'コイルだけ' },
  { lead: 90, name: '電流が 90° 進む', load: 'コンデンサだけ' },
  { lead: 0, name: '電流と電圧が同相になる', load: '抵抗だけ' },
  { lead: -45, name: '電流が 45° 遅れる', load: '抵抗とコイルの直列' },
  { lead: 45, name: '電流が 45° 進む', load: '抵抗とコンデンサの直列' },
];
const OPPOSED = { lead: 180, name: '電流と電圧が逆向きになる', load: undefined };

const SYMBOLS = { resistor: 'R', coil: 'L', capacitor: 'C' };

function phaseOf(lead: number) {
  const phase = PHASES.find(one => one.lead === lead);
  if (!phase) throw new Error(`No load here makes its current lead by ${lead}°`);
  return phase;
}

const crestOf = (lead: number) => (450 - lead) % 360;
const crests = (lead: number) => `電圧 v の山は 90°，電流 i の山は ${crestOf(lead)}° にある。`;

export const wavePanel = (lead: number, colour?: string): Panel => ({
  art: waves(WIDTH, 112, lead, colour),
  height: 112,
  alt: crests(lead),
});

const skill = 'ac-reactance-phase';
const TAUGHT = {
  remember: '電流は，コイルで 90° 遅れ，コンデンサで 90° 進む。山が左にあるほうが進んでいる。',
  source: '交流回路の電圧と電流の位相',
};

const waveOfElement = defineTemplate({
  id: 'wave-of-element',
  skill,
  givens: v.object({ element: v.picklist(keysOf(AC_ELEMENTS)) }),
  roll: random => ({
    element: random.pick<AcElement>(['coil', 'capacitor', ...keysOf(AC_ELEMENTS)]),
  }),
  ask({ element }) {
    const phase = phaseOf(AC_ELEMENTS[element].lead);
    const option = ({ lead, name, load }: typeof phase | typeof OPPOSED) => ({
      figure: { image: lineArt(170, 116, waves(170, 116, lead)), alt: crests(lead) },
      name: `${name}波形`,
      reason: load
        ? `負荷が${load}のときの波形である。`
        : '抵抗，コイル，コンデンサのどれでも，位相が 180° ずれることはない。',
    });
    const others = [...PHASES, OPPOSED].filter(one => one !== phase && one.lead % 90 === 0);
    return {
      stem: `図のように，${KINDS[element].name} ${SYMBOLS[element]} に正弦波の交流電圧 v を加えた。電圧 v と電流 i の関係を表す波形は。\nただし，v は上側の電線が + のときを正とする。`,
      figure: onSupply('v', [{ along: part('arrow', 'i'), rung: part(element, SYMBOLS[element]) }]),
      key: option(phase),
      wrong: others.map(option),
      point: `${phase.load}の回路では，${phase.name}。`,
      working: [
        '横軸は時間の経過を表し，右にある山ほど後に来る。',
        `正しい波形では，${crests(phase.lead)}`,
      ],
      explanationFigure: stacked(wavePanel(phase.lead, STRESS)),
      ...TAUGHT,
    };
  },
});

const loadOfWave = defineTemplate({
  id: 'load-of-wave',
  skill,
  givens: v.object({ lead: v.number(), firstSlip }),
  roll: random => ({ lead: random.pick(PHASES).lead, firstSlip: random.int(0, 3) }),
  ask({ lead, firstSlip: first }) {
    const phase = phaseOf(lead);
    const option = (one: typeof phase) => ({
      text: one.load,
      reason: `この負荷では，${one.name.replace(' 45° ', ' 0° と 90° の間の角度だけ')}。`,
    });
    return {
      stem: 'ある負荷に正弦波の交流電圧 v を加えると，図のような電流 i が流れた。この負荷は。',
      figure: stacked(wavePanel(lead)),
      key: option(phase),
      wrong: startingAt(
        first,
        PHASES.filter(one => one !== phase),
      ).map(option),
      point: '電圧の山と電流の山の位置を比べる。1 目盛は 90° である。',
      working: [crests(lead), `${phase.name}のは，負荷が${phase.load}のときである。`],
      ...TAUGHT,
    };
  },
});

export const phases = [waveOfElement, loadOfWave];
