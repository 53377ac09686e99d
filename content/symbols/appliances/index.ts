import { cardsOf } from '../cards';

export const drawings = {
  ...cardsOf(
    'air_conditioner_indoor',
    'air_conditioner_outdoor',
    'fan',
    'ceiling_fan',
    'heater',
    'transformer',
    'bell_transformer',
    'neon_transformer',
    'chime',
    'push_button',
  ),
};
