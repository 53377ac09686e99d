import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { parseMarkup, plainText, typeset } from '../../../modules/text';
import { faces, layout } from '../../../theme';
import { useLettering } from '../Words';
import type { Lettering } from '../Words';
import { phrasesOf } from './phrases';
import { Typeset } from './Typeset';

interface Props extends Lettering {
  text: string;
  /** Take the rest of a row. */
  fill?: boolean;
}

/** Screen readers pick their voice by this, whatever the interface's language. */
const JAPANESE = { lang: 'ja', accessibilityLanguage: 'ja' };

const withBold = (text: string) =>
  text.split('**').map((run, at) =>
    at % 2 ? (
      <Text key={at} style={styles.bold}>
        {run}
      </Text>
    ) : (
      run
    ),
  );

/** Japanese teaching text, with its bold, subscripts, powers, roots and fractions. */
export const Prose = memo(({ text, fill, ...look }: Props) => {
  const lettering = useLettering(look);
  const marked = typeset(text);
  const plain = (line: string, extra?: object) => (
    <Text allowFontScaling={false} {...JAPANESE} style={lettering} {...extra}>
      {withBold(line)}
    </Text>
  );

  if (!marked.includes('{')) return plain(marked, { style: [lettering, fill && layout.fill] });
  return (
    <View style={fill && layout.fill}>
      {marked.split('\n').map((line, row) =>
        line.includes('{') ? (
          <View
            key={row}
            accessible
            role="math"
            aria-label={plainText(line)}
            {...JAPANESE}
            style={styles.line}
          >
            {phrasesOf(parseMarkup(line)).map((parts, at) => (
              <Typeset key={at} parts={parts} lettering={lettering} />
            ))}
          </View>
        ) : (
          <View key={row}>{plain(line)}</View>
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bold: { fontFamily: faces.bold },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
