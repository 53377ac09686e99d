import { circle, join, PAPER } from '../../../../drawing';
import { caption, junction, letterBox } from '../../../../drawing/circuit';
import type { FeederLoads } from '../../../../electrical/distribution';
import { amps } from '../quantities';
import type { Sketch } from './grid';
import { described, given } from './marks';
import { FEEDER_Y, feederLine } from './tap';

const MACHINE_Y = 106;

export function feederSketch({ motorsA, othersA }: FeederLoads): Sketch {
  const machines = [
    ...motorsA.map(rating => ({ letter: 'M', name: '電動機', rating: amps(rating) })),
    ...othersA.map(rating => ({ letter: 'H', name: '電熱器', rating: amps(rating) })),
  ];
  const legend = new Set(machines.map(({ letter, name }) => `${letter}：${name}`));
  const body = join(
    feederLine('3φ3W'),
    machines.map(({ letter, rating }, at) => {
      const x = 100 + (232 * (at + 0.5)) / machines.length;
      return [
        letterBox([x, FEEDER_Y], [x, MACHINE_Y - 12], 'B'),
        junction([x, FEEDER_Y]),
        circle(x, MACHINE_Y, 12, { fill: PAPER }),
        caption([x, MACHINE_Y], { label: letter }),
        caption([x, MACHINE_Y], given(rating, 'below'), 16),
      ];
    }),
    caption([2, MACHINE_Y], given([...legend].join('\n'), 'right')),
  );
  const listed = machines.map(({ name, rating }) => `${rating} の${name}`).join('，');
  return { body, height: 144, alt: described(`三相 3 線式の幹線に，${listed}がつながっている`) };
}
