const ring = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** Strokes on a 24 grid. */
export const OUTLINES = {
  alert: 'M12 3.5 21.5 20h-19zM12 10v4.5M12 17.3v.2',
  arrow: 'M4.5 12h15M13.5 6l6 6-6 6',
  back: 'M15 5l-7 7 7 7',
  book: 'M12 6.5C10 4.8 6.5 4.3 3 5v13.5c3.5-.7 7-.2 9 1.5 2-1.7 5.5-2.2 9-1.5V5c-3.5-.7-7-.2-9 1.5zV20',
  bookmark: 'M7.5 3.5h9a2 2 0 0 1 2 2v15L12 16l-6.5 4.5v-15a2 2 0 0 1 2-2z',
  bulb: 'M9 17c0-2.5-3-3.7-3-8a6 6 0 0 1 12 0c0 4.3-3 5.5-3 8zM10 21h4',
  calendar:
    'M6 5h12a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 10.5h16M8.5 3v4M15.5 3v4',
  chart: 'M6 20v-7M12 20V4M18 20V9',
  clock: `${ring(12, 12, 9)}M12 7v5l3.5 2`,
  correct: ring(12, 12, 7.5),
  cross: 'M6 6l12 12M18 6 6 18',
  down: 'M5 9l7 7 7-7',
  enlarge: `${ring(10.5, 10.5, 7)}M16 16l5 5M10.5 7.5v6M7.5 10.5h6`,
  fit: 'M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5',
  flag: 'M5.5 21V4h13l-3 4.5 3 4.5h-13',
  forward: 'M9 5l7 7-7 7',
  grid: 'M4 4h6v6H4zM14 4h6v6h-6zM4 14h6v6H4zM14 14h6v6h-6z',
  home: 'M4 10.5 12 3.5l8 7V20h-5.5v-6h-5v6H4z',
  minus: 'M5 12h14',
  page: 'M6 3h8l5 5v13H6zM9.5 12.5h6M9.5 16.5h6',
  pencil: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
  picture: `M5.5 4h13a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2h-13a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2zM4 18l6-6 4 4 2.5-2.5 4 4${ring(15.5, 8.5, 0.8)}`,
  plus: 'M5 12h14M12 5v14',
  repeat: 'M4 11a8 8 0 0 1 14.5-3.5M19 3v5h-5M20 13a8 8 0 0 1-14.5 3.5M5 21v-5h5',
  search: `${ring(10.5, 10.5, 7)}M16 16l5 5`,
  sliders: `M4 7.5h8.5M17.5 7.5H20M4 16.5h2.5M11.5 16.5H20${ring(15, 7.5, 2.5)}${ring(9, 16.5, 2.5)}`,
  target: `${ring(12, 12, 9)}${ring(12, 12, 4.5)}M12 11.9v.2`,
  train:
    'M8 3h8a3 3 0 0 1 3 3v9a3 3 0 0 1-3 3H8a3 3 0 0 1-3-3V6a3 3 0 0 1 3-3zM5 10.5h14M9 14.2v.1M15 14.2v.1M8.5 18 7 21M15.5 18l1.5 3',
  trash: 'M4 7h16M9.5 7V4h5v3M6 7l1 13.5h10L18 7M10 11v6M14 11v6',
  undo: 'M8.5 4 4 8.5 8.5 13M4 8.5h10a5.5 5.5 0 0 1 0 11H9',
  unsure: `${ring(12, 12, 9)}M9.3 9.7a2.7 2.7 0 1 1 4 2.3c-.9.5-1.3 1-1.3 1.8M12 16.8v.2`,
  up: 'M5 15l7-7 7 7',
  wiring: `${ring(5.5, 6, 2.5)}${ring(18.5, 18, 2.5)}M8 6h8a3 3 0 0 1 0 6H8a3 3 0 0 0 0 6h8`,
} as const;

export type GlyphName = keyof typeof OUTLINES;
