import { StyleSheet, View } from 'react-native';
import { useWording } from '../../../config';
import { plainText } from '../../../modules/text';
import { layout, space, useTheme } from '../../../theme';
import { Panel, Words } from '../../atoms';
import { LabelBadge } from '../../molecules';
import type { Judged } from './judged';

/** The chosen and the correct choice at a glance. Each is in full on the page behind, where alone a fraction has room. */
export function AnswerStrip({ choices }: { choices: Judged[] }) {
  const wording = useWording().explanation;
  const flexBasis = 130 * useTheme().textScale;
  return (
    <View style={[styles.strip, { flexBasis }]}>
      {choices
        .filter(({ state }) => state !== 'open')
        .map(({ shownAs, state, isChosen, name, text }) => (
          <Panel
            key={shownAs}
            accessible
            tone={state === 'correct' ? 'correct' : 'wrong'}
            style={[styles.cell, { flexBasis }]}
          >
            <LabelBadge label={shownAs} state={state} />
            <View style={layout.fill}>
              <Words kind="caption" ink="secondary">
                {isChosen ? wording.yourAnswer : wording.correctAnswer}
              </Words>
              {!text.includes('}/{') && (
                <Words bold numberOfLines={1}>
                  {name ?? plainText(text)}
                </Words>
              )}
            </View>
          </Panel>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, flexGrow: 1, flexShrink: 1 },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.xs,
    paddingHorizontal: space.s,
  },
});
