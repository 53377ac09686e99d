/** The values that the exam paper tells candidates to use. */
export const BY_HAND = { root2: 1.41, root3: 1.73, pi: 3.14 };

export const KJ_PER_KWH = 3600;

/** In kJ/(kg·K). */
export const WATER_SPECIFIC_HEAT = 4.2;

/** In Ω·mm²/m at 20 °C, to two figures. */
export const RESISTIVITY = { silver: 0.016, copper: 0.017, aluminium: 0.028, iron: 0.1 };
