import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { faces } from '../../../theme';
import type { useLettering } from '../Words';
import type { Part } from './phrases';

interface Props {
  parts: Part[];
  lettering: ReturnType<typeof useLettering>;
}

const SCRIPT_SIZE = 0.72;
const SCRIPT_DROP = { sub: 0.28, sup: -0.36 };
const CLOSE_LEADING = 1.3;

/** Parts set side by side, as in a textbook. Nested text cannot be raised or stacked on a phone. */
export function Typeset({ parts, lettering }: Props) {
  const { fontSize, color } = lettering;
  const close = { ...lettering, lineHeight: Math.round(fontSize * CLOSE_LEADING) };
  const ruled = [styles.ruled, { borderColor: color }];

  function typeset(part: Part, key: number) {
    switch (part.kind) {
      case 'text':
        return (
          <Text
            key={key}
            allowFontScaling={false}
            style={[lettering, styles.text, part.bold && styles.bold]}
          >
            {part.text}
          </Text>
        );
      case 'bold':
        return (
          <Typeset
            key={key}
            parts={part.inner}
            lettering={{ ...lettering, fontFamily: faces.bold }}
          />
        );
      case 'fraction':
        return (
          <View key={key} style={styles.fraction}>
            <Typeset parts={part.above} lettering={close} />
            <View style={[ruled, styles.denominator]}>
              <Typeset parts={part.below} lettering={close} />
            </View>
          </View>
        );
      case 'root':
        return (
          <View key={key} style={styles.root}>
            <View style={{ width: fontSize * 0.6 }}>
              <Svg
                width="100%"
                height="100%"
                viewBox="0 0 10 20"
                preserveAspectRatio="none"
                style={StyleSheet.absoluteFill}
              >
                <Path
                  d="M.5 13 2.5 11.5 5.5 19 10 0"
                  stroke={color}
                  strokeWidth={1.1}
                  fill="none"
                />
              </Svg>
            </View>
            <View style={ruled}>
              <Typeset parts={part.inner} lettering={close} />
            </View>
          </View>
        );
      default:
        return (
          <View key={key} style={{ top: fontSize * SCRIPT_DROP[part.kind] }}>
            <Typeset
              parts={part.inner}
              lettering={{ ...close, fontSize: fontSize * SCRIPT_SIZE }}
            />
          </View>
        );
    }
  }

  const [only] = parts;
  if (only && parts.length === 1) return typeset(only, 0);
  return <View style={styles.phrase}>{parts.map(typeset)}</View>;
}

const styles = StyleSheet.create({
  phrase: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', flexShrink: 1 },
  text: { flexShrink: 1 },
  bold: { fontFamily: faces.bold },
  fraction: { alignItems: 'center', marginHorizontal: 2, marginVertical: 3, flexShrink: 1 },
  ruled: { borderTopWidth: 1, paddingHorizontal: 2, flexShrink: 1 },
  denominator: { alignSelf: 'stretch', alignItems: 'center' },
  root: { flexDirection: 'row', marginTop: 2, marginLeft: 1, flexShrink: 1 },
});
