import { plantLadder, voltageLadder } from '../../../src/modules/drills/templates/law/figures';
import { productKindWords } from '../../../src/modules/drills/templates/law/products';
import { voltageRangeOf } from '../../../src/modules/drills/templates/law/voltageClasses';
import {
  CURRENT_KINDS,
  LICENSED_JOBS,
  OTHER_PRODUCTS,
  PRIVATE_SITE_GROUNDS,
  SPECIFIED_PRODUCTS,
  UNLICENSED_JOBS,
  VOLTAGE_CLASSES,
} from '../../../src/modules/electrical';
import { keysOf } from '../../../src/modules/lists';

const list = (head: string, entries: string[]) => ({
  head: [head],
  rows: entries.map(entry => [entry]),
});

export const figures = { fig_voltage_ladder: voltageLadder(), fig_plant_ladder: plantLadder() };

export const tables = {
  voltage_classes: {
    head: ['区分', ...Object.values(CURRENT_KINDS)],
    rows: keysOf(VOLTAGE_CLASSES).map(one => [
      VOLTAGE_CLASSES[one],
      ...keysOf(CURRENT_KINDS).map(current => voltageRangeOf(one, current)),
    ]),
  },
  private_site_grounds: list(
    '規模にかかわらず自家用になる設備',
    Object.values(PRIVATE_SITE_GROUNDS),
  ),
  specified_products: list('特定電気用品', SPECIFIED_PRODUCTS.map(productKindWords)),
  other_products: list('特定電気用品以外の電気用品', OTHER_PRODUCTS.map(productKindWords)),
  licensed_jobs: list(
    '資格が要る作業',
    LICENSED_JOBS.map(({ rule }) => rule),
  ),
  unlicensed_jobs: list(
    '資格が要らない工事や作業',
    UNLICENSED_JOBS.map(({ rule }) => rule),
  ),
};
