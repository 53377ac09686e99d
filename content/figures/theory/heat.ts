import type { Table } from '../../../src/modules/course';
import { duration } from '../../../src/modules/drills/templates/shared/wording';
import { resistiveLoad } from '../../../src/modules/electrical/theory';
import { num } from '../../../src/modules/text';

export const tables: Record<string, Table> = {
  one_kilowatt_over_time: {
    head: ['1 kW を使う時間', '熱量［kJ］', '電力量［kW・h］'],
    rows: [15, 30, 60, 90].map(minutes => {
      const load = resistiveLoad({ watts: 1000, seconds: 60 * minutes });
      return [duration(minutes), num(load('kilojoules')), num(load('kilowattHours'))];
    }),
  },
  heat_at_a_joint: {
    head: ['0.1 Ω を流れる電流', '電力［W］', '1 時間の熱量［kJ］'],
    rows: [5, 10, 20].map(amps => {
      const load = resistiveLoad({ amps, ohms: 0.1, seconds: 3600 });
      return [`${amps} A`, num(load('watts')), num(load('kilojoules'))];
    }),
  },
  energy_to_warm_water: {
    head: ['水と温度の上昇', '熱量［kJ］', '電力量［kW・h］'],
    rows: [
      { waterKg: 30, riseK: 20 },
      { waterKg: 30, riseK: 40 },
      { waterKg: 60, riseK: 40 },
    ].map(water => {
      const load = resistiveLoad({ ...water, efficiency: 1 });
      return [
        `${water.waterKg} kg を ${water.riseK} K`,
        num(load('kilojoules')),
        num(load('kilowattHours')),
      ];
    }),
  },
};
