import { View } from 'react-native';
import { Card, Words } from '../../../components/atoms';
import { useWording } from '../../../config';
import { PAPER_LENGTH } from '../../../modules/bank';
import type { forecast } from '../../../modules/coach';
import { PASS_MARK, percent } from '../../../modules/exam';
import { layout, radius, themedStyles } from '../../../theme';

const INKS = { above: 'correct', straddling: 'caution', below: 'wrong' } as const;

const along = (marks: number) => `${percent(marks, PAPER_LENGTH)}%` as const;

export function ForecastCard({ estimate }: { estimate: ReturnType<typeof forecast> }) {
  const styles = useStyles();
  const wording = useWording().forecast;
  if (!estimate.isReady) {
    return (
      <Card title={wording.title} testID="forecast-pending" dense>
        <Words ink="secondary">{wording.notYet(estimate.answersNeeded)}</Words>
      </Card>
    );
  }
  const { low, high, outlook } = estimate;
  return (
    <Card title={wording.title} testID="forecast" dense>
      <View accessible style={layout.wrap}>
        <Words kind="title">{wording.range(low, high)}</Words>
        <Words ink="muted">/ {PAPER_LENGTH}</Words>
      </View>
      <View>
        <View style={styles.scale}>
          <View style={[styles.range, { left: along(low), width: along(high - low) }]} />
          <View style={styles.mark} />
        </View>
        <Words kind="cell" ink="muted" centred style={styles.markLabel}>
          {wording.passMark(PASS_MARK)}
        </Words>
      </View>
      <Words bold ink={INKS[outlook]}>
        {wording.outlooks[outlook]}
      </Words>
      <Words kind="caption" ink="muted">
        {wording.method}
      </Words>
    </Card>
  );
}

const useStyles = themedStyles(({ surface, mark, ink }) => ({
  scale: {
    height: 14,
    marginVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: surface.track,
  },
  range: {
    position: 'absolute',
    height: 14,
    minWidth: 14,
    borderRadius: radius.pill,
    backgroundColor: mark.graph,
  },
  mark: {
    position: 'absolute',
    left: along(PASS_MARK),
    top: -5,
    bottom: -5,
    width: 2,
    backgroundColor: ink.heading,
  },
  markLabel: { marginLeft: along(2 * PASS_MARK - PAPER_LENGTH) },
}));
