import { View } from 'react-native';
import { Glyph, Tappable, Words } from '../../../components/atoms';
import { useWording } from '../../../config';
import type { Question } from '../../../modules/bank';
import type { AnswerSheet } from '../../../modules/records';
import { radius, themedStyles } from '../../../theme';

interface Props {
  questions: readonly Question[];
  sheet: AnswerSheet;
  blanks: number;
  current: number;
  onOpen(index: number): void;
}

/** Every question's mark and flag at a glance. */
export function Overview({ questions, sheet: { marks, flagged }, blanks, current, onOpen }: Props) {
  const styles = useStyles();
  const { sitting, common } = useWording();
  return (
    <>
      <Words bold>{sitting.tally(questions.length - blanks, blanks, flagged.length)}</Words>
      <View style={styles.grid}>
        {questions.map(({ id }, at) => (
          <Tappable
            key={id}
            testID={`cell-${at + 1}`}
            aria-label={sitting.cell(at + 1, marks[id], flagged.includes(id))}
            onPress={() => onOpen(at)}
            style={[styles.cell, marks[id] && styles.marked, at === current && styles.current]}
          >
            <Words kind="cell" ink="muted">
              {at + 1}
            </Words>
            <Words kind="button" ink={marks[id] ? 'heading' : 'muted'}>
              {marks[id] ?? common.none}
            </Words>
            {flagged.includes(id) && (
              <View style={styles.flag}>
                <Glyph name="flag" size={14} ink="caution" filled />
              </View>
            )}
          </Tappable>
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ surface, ink, mark }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  cell: {
    width: '17%',
    flexGrow: 1,
    maxWidth: '20%',
    alignItems: 'center',
    paddingVertical: 5,
    borderRadius: radius.inset,
    borderWidth: 1,
    borderColor: mark.control,
    backgroundColor: surface.card,
  },
  marked: { backgroundColor: surface.info, borderColor: ink.info },
  current: { boxShadow: `0 0 0 2px ${ink.heading}` },
  flag: { position: 'absolute', top: 3, right: 2 },
}));
