/** One family name a weight: Android drops to the system font on a bold `fontWeight`. */
export const faces = {
  regular: 'BIZUDPGothic-Regular',
  bold: 'BIZUDPGothic-Bold',
  numeral: 'BricolageGrotesque-Bold',
} as const;

/** `most` caps how far the system's text size and our own may enlarge a style. */
export const typeStyles = {
  score: { size: 32, line: 40, face: faces.numeral, most: 1.3 },
  count: { size: 20, line: 26, face: faces.numeral, most: 2 },
  title: { size: 20, line: 28, face: faces.bold, most: 1.6 },
  header: { size: 18, line: 26, face: faces.bold, most: 1.3 },
  cardTitle: { size: 16, line: 24, face: faces.bold, most: 2 },
  button: { size: 15, line: 22, face: faces.bold, most: 1.6 },
  stem: { size: 16, line: 26, face: faces.regular, most: 2.6 },
  explanation: { size: 15, line: 26, face: faces.regular, most: 2.6 },
  row: { size: 14, line: 22, face: faces.regular, most: 2.2 },
  table: { size: 13, line: 19, face: faces.regular, most: 2.2 },
  caption: { size: 12, line: 18, face: faces.regular, most: 2 },
  /** For a cell that cannot grow: a tab, a calendar day, a graph's axis. */
  cell: { size: 12, line: 18, face: faces.bold, most: 1.3 },
} as const;

export type TypeStyle = keyof typeof typeStyles;

export function metricsOf(style: TypeStyle, scale: number) {
  const { size, line, most } = typeStyles[style];
  const capped = Math.min(scale, most);
  return { fontSize: size * capped, lineHeight: Math.round(line * capped) };
}
