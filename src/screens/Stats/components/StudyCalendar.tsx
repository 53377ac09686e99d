import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { Card, Words } from '../../../components/atoms';
import { MonthGrid } from '../../../components/organisms';
import { useWording } from '../../../config';
import { useLearner } from '../../../hooks';
import { dayOf } from '../../../modules/clock';
import type { Progress } from '../../../modules/records';
import { layout, radius, themedStyles, useTheme } from '../../../theme';

export function StudyCalendar({ days }: { days: Progress['days'] }) {
  const styles = useStyles();
  const { lime } = useTheme().colours.solid;
  const { common, forecast } = useWording();
  const { now, today } = useLearner();
  const studied = Object.keys(days).sort();

  function renderDay(date: Date) {
    const answered = days[dayOf(date)]?.answered;
    const spoken = answered
      ? ({
          accessible: true,
          role: 'img',
          'aria-label': `${common.date(date)} ${common.questions(answered)}`,
        } as const)
      : { 'aria-hidden': true };
    return (
      <View
        {...spoken}
        style={[
          layout.centred,
          styles.day,
          !!answered && styles.studied,
          dayOf(date) === today && styles.today,
        ]}
      >
        <Words kind="cell" ink="muted" colour={answered ? lime.ink : undefined}>
          {date.getDate()}
        </Words>
      </View>
    );
  }

  return (
    <Card title={forecast.calendar} testID="calendar" dense>
      <MonthGrid
        key={today}
        start={now}
        earliest={parseISO(studied[0] ?? today)}
        latest={now}
        renderDay={renderDay}
      />
      <Words ink="secondary">{forecast.studied(studied.length)}</Words>
    </Card>
  );
}

const useStyles = themedStyles(({ solid, ink }) => ({
  day: { width: 32, height: 32, alignSelf: 'center', borderRadius: radius.pill },
  studied: { backgroundColor: solid.lime.fill },
  today: { borderWidth: 2, borderColor: ink.heading },
}));
