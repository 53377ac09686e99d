import { symbolCard } from '../../../src/modules/drawing/symbols';
import { cardsOf } from '../cards';

export const drawings = {
  ...cardsOf(
    'switch',
    'switch_wide',
    'switch_two_pole',
    'switch_three_way',
    'switch_four_way',
    'switch_locator_lamp',
    'switch_pilot_lamp',
    'switch_delay',
    'switch_timer',
    'switch_pull',
    'switch_weatherproof',
    'switch_motion',
    'dimmer',
    'dimmer_wide',
    'pilot_lamp',
  ),
  sym_photo_switch: symbolCard({ kind: 'photo_switch', detail: '(3A)' }),
};
