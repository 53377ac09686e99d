import type { Figure } from '../../../course';
import {
  dialLegend,
  insulationTest,
  leakagePrinciple,
  meterCircuit,
  probeGuide,
  STEM_WIDTH,
  threeWireGuide,
} from '../../../drawing/meters';
import type { DialSymbol } from '../../../drawing/meters';
import { insulationSetupFor, PANEL_METERS } from '../../../electrical';
import type { InsulationSetup, InsulationTarget, PanelMeter } from '../../../electrical';

export const HOOKUP_WORDS = { series: '直列', parallel: '並列', both: '直列と並列' };

export const threeWireFigure = (): Figure => ({
  image: threeWireGuide(),
  alt: '単相3線式の電圧。黒と白，白と赤の間は 100 V，黒と赤の間は 200 V。対地電圧は黒と赤が 100 V，白が 0 V',
});

export const leakageFigure = (wireCount: number): Figure => ({
  image: leakagePrinciple(wireCount),
  alt: '回路の電線を全て挟んだクランプ。行きが 10.003 A，帰りが合わせて 10 A で，差の 3 mA が表示される',
});

export const probeFigure = (): Figure => ({
  image: probeGuide(),
  alt: '被測定接地極 E，電圧用の補助接地極 P，電流用の補助接地極 C が，この順に 10 m おきに並ぶ',
});

export const dialLegendFigure = (stressed?: readonly DialSymbol[]): Figure => ({
  image: dialLegend(stressed),
  alt: '目盛板の記号の一覧。動作原理の記号が四つと，置き方の記号が三つ',
});

export const meterHookupFigure = (order: readonly PanelMeter[]): Figure => ({
  image: meterCircuit(
    order.map(letter => {
      const { name, hookup } = PANEL_METERS[letter];
      return { letter, hookup, remark: `${name}\n${HOOKUP_WORDS[hookup]}` };
    }),
    STEM_WIDTH,
  ),
  alt: '電流計は負荷と直列に，電圧計は並列に，電力計は直列と並列の両方につなぐ',
});

export function insulationTestFigure(
  setup: InsulationSetup,
  width = STEM_WIDTH,
  title?: string,
): Figure {
  const leads =
    setup.leads === 'toEarth'
      ? 'L 端子を2本の電線に，E 端子を大地に'
      : 'L 端子と E 端子を別々の電線に';
  return {
    image: insulationTest(setup, width, title),
    alt: `絶縁抵抗計の ${leads}つなぐ。点滅器は${setup.switchOn ? '入' : '切'}，電球は${setup.loadIn ? 'あり' : 'なし'}`,
  };
}

export const insulationGuideFigure = (target: InsulationTarget) =>
  insulationTestFigure(
    insulationSetupFor(target),
    STEM_WIDTH,
    `${target === 'toEarth' ? '大地との間' : '電線相互間'}\nの測り方`,
  );
