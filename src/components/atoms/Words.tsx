import { Text } from 'react-native';
import type { TextProps, TextStyle } from 'react-native';
import { faces, metricsOf, typeStyles, useTheme } from '../../theme';
import type { Ink, TypeStyle } from '../../theme';

export interface Lettering {
  kind?: TypeStyle;
  ink?: Ink;
  /** For text on a solid fill, in place of `ink`. */
  colour?: string;
  bold?: boolean;
}

export interface WordsProps extends Lettering, TextProps {
  centred?: boolean;
  heading?: 1 | 2;
}

export function useLettering({ kind = 'row', ink, colour, bold }: Lettering) {
  const { colours, textScale, explanationScale } = useTheme();
  const fontFamily = bold ? faces.bold : typeStyles[kind].face;
  return {
    ...metricsOf(kind, textScale * (kind === 'explanation' ? explanationScale : 1)),
    fontFamily,
    color: colour ?? colours.ink[ink ?? (fontFamily === faces.regular ? 'body' : 'heading')],
  };
}

const CENTRED: TextStyle = { textAlign: 'center' };

/** All text. It scales itself, because Android's own cap leaves the line height uncapped. */
export function Words({ kind, ink, colour, bold, centred, heading, style, ...rest }: WordsProps) {
  const lettering = useLettering({ kind, ink, colour, bold });
  return (
    <Text
      allowFontScaling={false}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[lettering, centred && CENTRED, style]}
    />
  );
}
