import { device, earthed, home, outlet, run, withSwitch } from '..';
import type { Parts } from '..';

const garden = [
  outlet('gardenOutlet', [440, 1080, 'n'], 'LK EET WP'),
  withSwitch(device('gardenLight', 'outdoor_light', [290, 1145]), 'photo_switch', 'w', {
    detail: '(3A)',
  }),
  device('gardenEarth', 'earth', [290, 1162]),
  home('k', [440, 1030], 'gardenOutlet'),
  run('gardenLight', 'gardenEarth', { laid: 'lead' }),
  run('gardenOutlet', 'gardenLight', { laid: 'buried', spec: 'CV3.5-2C(HIVE22)', via: 'y' }),
];

const carPark = [
  device('p1', 'joint_box', [935, 1080, 's']),
  earthed(device('pole1', 'sodium_lamp', [780, 1188], { detail: '110', labelSide: 'n' })),
  earthed(device('pole2', 'mercury_lamp', [520, 1188], { detail: '200', labelSide: 'n' })),
  earthed(
    device('signLight', 'metal_halide_lamp', [1130, 1188], { detail: '150', labelSide: 'n' }),
  ),
  home('p', [880, 1052], 'p1'),
  run('p1', 'pole1', { laid: 'buried', spec: 'CV5.5-2C(FEP30)', via: 'y' }),
  run('pole1', 'pole2', { laid: 'buried', spec: 'EM-CE5.5-2C', trough: true }),
  run('p1', 'signLight', { laid: 'buried', spec: 'CV5.5-2C(FEP30)', via: '975,1108 y' }),
];

export const grounds: Parts = [garden, carPark];
