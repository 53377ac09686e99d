/** What a pilot lamp is wired across, or `series` when it sits between the switch and the load. */
export const PILOT_HOOKUPS = ['supply', 'load', 'switch', 'series'] as const;
export type PilotHookup = (typeof PILOT_HOOKUPS)[number];

/** The lamp's resistance dwarfs the load's, so the current that lights it never runs the load. */
export const pilotCircuitState = (hookup: PilotHookup, switchOn: boolean) => ({
  pilotLit: { supply: true, load: switchOn, switch: !switchOn, series: switchOn }[hookup],
  loadRuns: switchOn && hookup !== 'series',
});
