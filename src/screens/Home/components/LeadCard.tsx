import { View } from 'react-native';
import { ActionButton, Card, Glyph, Meter, Tappable, Words } from '../../../components/atoms';
import { useWording } from '../../../config';
import { useGo, useLearner, useMadeRun, useResume } from '../../../hooks';
import { todaysGoal } from '../../../modules/coach';
import { layout, radius, space, themedStyles } from '../../../theme';

const TODAY = { mode: 'study', subject: 'today' } as const;

/** The one obvious next step. */
export function LeadCard() {
  const styles = useStyles();
  const { coach } = useWording();
  const go = useGo();
  const learner = useLearner();
  const resume = useResume(TODAY);
  const start = useMadeRun(TODAY, !resume);
  const { target, remaining, due, unmet, daysLeft, outlook } = todaysGoal(learner);

  const startLabel = learner.answeredToday ? coach.goOn : coach.start;

  function advice() {
    if (outlook !== 'noDate' && outlook !== 'onTrack') return coach.outlooks[outlook];
    if (unmet === learner.skills.length) return coach.welcome;
    return remaining ? coach.plan(due, unmet) : coach.done;
  }

  return (
    <Card dense>
      <View style={[layout.between, styles.head]}>
        <Words kind="title" heading={2}>
          {coach.today}
        </Words>
        <Tappable testID="exam-date" onPress={() => go.push('ExamDate')}>
          <View style={[styles.chip, outlook === 'datePassed' && styles.overdue]}>
            <Glyph name="calendar" size={16} />
            <Words kind="caption" bold style={layout.shrink}>
              {daysLeft === undefined ? coach.setDate : coach.daysLeft(daysLeft)}
            </Words>
          </View>
        </Tappable>
      </View>
      <Words testID="advice" ink="muted">
        {advice()}
      </Words>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Meter share={1 - remaining / target} />
        </View>
        <Words testID="todays-count" kind="caption" bold>
          {coach.count(learner.answeredToday, target)}
        </Words>
      </View>
      <View style={[layout.wrap, styles.actions]}>
        <ActionButton
          label={remaining ? startLabel : coach.more}
          onPress={start}
          {...resume}
          testID="todays-study"
          look="lime"
          trailingIcon="arrow"
          grow
        />
        <ActionButton
          testID="choose-study"
          label={coach.choose}
          look="quiet"
          onPress={() => go.push('ChooseStudy')}
        />
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ surface }) => ({
  head: { marginVertical: -6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: surface.inset,
  },
  overdue: { backgroundColor: surface.accent },
  actions: { marginTop: space.xs },
}));
