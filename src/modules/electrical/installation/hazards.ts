import type { WiringMethod } from './methods';

/** 電技解釈 第175条 to 第177条. Steel conduit and guarded cable suit all four. */
export const HAZARDS = {
  explosiveDust: { name: '爆燃性粉じん', article: 175, takesResinConduit: false },
  flammableGas: { name: '可燃性ガス', article: 176, takesResinConduit: false },
  combustibleDust: { name: '可燃性粉じん', article: 175, takesResinConduit: true },
  dangerousGoods: { name: '危険物', article: 177, takesResinConduit: true },
} as const;
export type Hazard = keyof typeof HAZARDS;

export interface HazardWiring {
  method: WiringMethod;
  /**
   * Steel conduit as strong as 薄鋼; resin conduit 2 mm thick or more and not CD管; a cable that is
   * MI, armoured or in a guard pipe.
   */
  sturdy: boolean;
}

export function isAllowedInHazard({ method, sturdy }: HazardWiring, hazard: Hazard): boolean {
  if (method === 'resinConduit') return sturdy && HAZARDS[hazard].takesResinConduit;
  return sturdy && (method === 'metalConduit' || method === 'cable');
}
