import { StyleSheet, View } from 'react-native';
import { ActionButton, Card, Glyph, Meter, Tappable, Words } from '../../../components/atoms';
import { useWording } from '../../../config';
import { useGo } from '../../../hooks';
import { PAPER_LENGTH } from '../../../modules/bank';
import type { ExamNo } from '../../../modules/bank';
import { isPass } from '../../../modules/exam';
import type { standingOf } from '../../../modules/exam';
import { layout, space, useTheme } from '../../../theme';

interface Props {
  examNo: ExamNo;
  standing: ReturnType<typeof standingOf>;
}

export function ExamCard({ examNo, standing: { answered, best, unfinished } }: Props) {
  const { common, home } = useWording();
  const go = useGo();
  const title = common.paper(examNo);
  const flexBasis = 170 * useTheme().textScale;
  return (
    <Card flush testID={`exam-card-${examNo}`} style={styles.card}>
      <Tappable
        onPress={() => go.push('ExamStart', { examNo })}
        style={[layout.row, styles.body, { flexBasis }]}
      >
        <View style={[layout.fill, layout.tight]}>
          <View style={layout.between}>
            <Words kind="cardTitle">{title}</Words>
            <Words
              kind="caption"
              bold={best !== undefined}
              ink={isPass(best ?? 0) ? 'correct' : 'muted'}
            >
              {home.best(best === undefined ? common.none : `${best}/${PAPER_LENGTH}`)}
            </Words>
          </View>
          <View style={layout.row}>
            <View style={layout.fill}>
              <Meter share={answered / PAPER_LENGTH} />
            </View>
            <Words kind="caption" bold>
              {answered}/{PAPER_LENGTH}
            </Words>
          </View>
        </View>
        {!unfinished && <Glyph name="forward" size={18} ink="muted" />}
      </Tappable>
      {unfinished && (
        <View style={styles.resume}>
          <ActionButton
            testID={`continue-${examNo}`}
            label={home.resume}
            name={`${home.resume} ${title}`}
            onPress={() => go.toRun(unfinished.session)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: space.s,
    paddingLeft: space.l,
    paddingRight: space.m,
  },
  resume: { paddingVertical: 7, paddingRight: space.m },
});
