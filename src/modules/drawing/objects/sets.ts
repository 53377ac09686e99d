import { unique } from '../../lists';
import { CRIMP_MARKS } from '../../wiring';
import type { CrimpMark, SleeveSize } from '../../wiring';
import { label } from '../label';
import { picture, PICTURE_SIZE } from '../picture';
import { place } from '../svg';
import { cableEnd } from './cableEnd';
import type { CableLook } from './cableEnd';
import { pushInConnector } from './pushInConnector';
import { ringSleeve } from './ringSleeve';

// Each set is put in a fixed order, so that equal sets give equal pictures.

const { width: WIDTH, height: HEIGHT } = PICTURE_SIZE;

/** Where one of `count` things stands when they are `step` apart round `centre`. */
const spaced = (at: number, count: number, centre: number, step: number) =>
  centre + (at - (count - 1) / 2) * step;

const caption = (x: number, y: number, text: string, size = 32) =>
  label(x, y, text, { size, bold: true });

const byMark = (a: CrimpMark, b: CrimpMark) => CRIMP_MARKS.indexOf(a) - CRIMP_MARKS.indexOf(b);

/** One sleeve of each size, above its size and count. Sizes with none are left out. */
export function sleeveSet(sleeves: readonly { size: SleeveSize; count: number }[]) {
  const shown = sleeves.filter(({ count }) => count > 0).sort((a, b) => byMark(a.size, b.size));
  const [step, scale] = shown.length > 2 ? [104, 1.08] : [146, 1.35];
  const columns = shown.map(({ size, count }, at) => {
    const x = spaced(at, shown.length, WIDTH / 2 - 3, step);
    return [
      place([x, 102], ringSleeve(size), { scale }),
      caption(x, 210, size),
      caption(x, 249, `${count}個`),
    ];
  });
  return {
    image: picture(columns),
    alt: `リングスリーブ ${shown.map(({ size, count }) => `${size} ${count}個`).join('，')}`,
  };
}

const sizeMarked = (mark: CrimpMark) => (mark === '○' ? '小' : mark);

const tally = (values: readonly string[]) =>
  unique(values).map(value => `${value} ${values.filter(one => one === value).length}個`);

/** Up to seven crimped sleeves, each with its mark, above the count of each size. */
export function markedSleeves(marks: readonly CrimpMark[]) {
  const sorted = [...marks].sort(byMark);
  const split = Math.ceil(sorted.length / 2);
  const rows = sorted.length > 3 ? [sorted.slice(0, split), sorted.slice(split)] : [sorted];
  const sleeves = rows.map((row, rowAt) => {
    const [step, scale] = row.length > 3 ? [77, 0.9] : [100, rows.length > 1 ? 0.94 : 1.08];
    const y = spaced(rowAt, rows.length, 119, 113);
    return row.map((mark, at) =>
      place([spaced(at, row.length, WIDTH / 2, step), y], ringSleeve(sizeMarked(mark), mark), {
        scale,
      }),
    );
  });
  const sizes = tally(sorted.map(sizeMarked));
  const captions = sizes.map((text, at) =>
    caption(spaced(at, sizes.length, WIDTH / 2, sizes.length > 2 ? 104 : 130), 254, text, 27),
  );
  return {
    image: picture(sleeves, captions),
    alt: `リングスリーブ ${sizes.join('，')}。刻印は ${tally(sorted).join('，')}`,
  };
}

/** Up to four kinds of connector, each beside its count. Kinds with none are left out. */
export function connectorSet(connectors: readonly { ports: number; count: number }[]) {
  const shown = connectors.filter(({ count }) => count > 0).sort((a, b) => a.ports - b.ports);
  const step = Math.min(120, (HEIGHT - 10) / shown.length);
  const mostPorts = Math.max(...shown.map(({ ports }) => ports));
  const scale = Math.min(1.25, step / 84, 7 / (mostPorts + 1.4));
  const rows = shown.map(({ ports, count }, at) => {
    const y = spaced(at, shown.length, HEIGHT / 2, step);
    return [place([120, y], pushInConnector(ports), { scale }), caption(273, y + 4, `${count}個`)];
  });
  const told = shown.map(({ ports, count }) => `差込口が${ports}つのもの ${count}個`);
  return { image: picture(rows), alt: `差込形コネクタ ${told.join('，')}` };
}

const SHEATHS = { VVF: '灰色で平形', VVR: '灰色で丸形', CV: '黒色で丸形' };

/** Up to three stripped cable ends, one above another. */
export function cableSet(cables: readonly CableLook[]) {
  const sorted = [...cables].sort((a, b) => a.cores - b.cores || a.kind.localeCompare(b.kind));
  const step = sorted.length > 2 ? 88 : 118;
  const ends = sorted.map((cable, at) =>
    sorted.length === 1
      ? place([200, 122], cableEnd(cable), { turn: -18, scale: 1.3 })
      : place([156, spaced(at, sorted.length, HEIGHT / 2, step)], cableEnd(cable)),
  );
  return {
    image: picture(ends),
    alt: sorted.map(({ kind, cores }) => `${SHEATHS[kind]}の${cores}心ケーブル`).join('と'),
  };
}
