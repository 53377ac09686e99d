import * as v from 'valibot';
import type { Option } from '../../../course';
import { isPilot, rearSchematic, rearView } from '../../../drawing/rear';
import type { Hookup, Mounted } from '../../../drawing/rear';
import { first } from '../../../lists';
import { createRandom } from '../../../random';
import type { Draft } from '../../draft';
import { publishedPaper } from '../shared/sources';
import { hookupsOf } from './hookups';
import { coloured } from './simulate';
import { conditionsOf, describe, FAULTS, teachingOf } from './wording';

export const SKILL = 'device-rear-wiring';

/** What may share a frame, from the top. */
export const SETS = {
  'switch-receptacle': ['switch', 'receptacle'],
  'receptacle-switch': ['receptacle', 'switch'],
  'two-switches': ['switch', 'switch'],
  'three-switches': ['switch', 'switch', 'switch'],
  'two-switches-receptacle': ['switch', 'switch', 'receptacle'],
  'pilot-always': ['always', 'switch'],
  'pilot-when-on': ['whenOn', 'switch'],
  'pilot-when-off': ['whenOff', 'switch'],
} satisfies Record<string, Mounted[]>;

export const VARIANTS = 100;

/** Numbers the four hookups that are shown, so that a question comes out the same each time. */
export const variantGiven = v.optional(
  v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(VARIANTS)),
  1,
);

/** `subject` says which devices are meant: 図に示す, or ⑮で示す. */
export function rearDraft(subject: string, devices: readonly Mounted[], variant: number): Draft {
  const { key, wrong } = hookupsOf(devices, createRandom(variant));
  const { keyReason, ...teaching } = teachingOf(devices);
  const papers = devices.some(isPilot) ? '2021年上期，2022年下期，2023年上期' : '2023年上期';
  const option = (hookup: Hookup, name: string, reason: string): Option => ({
    figure: { image: rearView(devices, coloured(hookup)), alt: describe(devices, hookup) },
    name,
    reason,
  });
  return {
    stem: `${subject}連用器具を裏側から見たときの結線として，正しいものは。\n${conditionsOf(devices)}`,
    key: option(key, '正しい結線', keyReason),
    wrong: wrong.map(({ hookup, faults }) =>
      option(hookup, FAULTS[first(faults)][0], faults.map(fault => FAULTS[fault][1]).join('')),
    ),
    ...teaching,
    explanationFigure: { image: rearSchematic(devices), alt: `回路図。${keyReason}` },
    source: publishedPaper(papers),
  };
}
