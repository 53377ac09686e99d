import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { ActionButton, Card, Tappable, Words } from '../../components/atoms';
import { MonthGrid } from '../../components/organisms';
import { ScrollPage } from '../../components/templates';
import { useWording } from '../../config';
import { useServices } from '../../context';
import { useGo, useLearner } from '../../hooks';
import { dayOf } from '../../modules/clock';
import type { Day } from '../../modules/clock';
import { todaysGoal } from '../../modules/coach';
import { changeSettings } from '../../modules/records';
import { radius, themedStyles, useTheme } from '../../theme';

export function ExamDate() {
  const styles = useStyles();
  const { primary } = useTheme().colours.solid;
  const { records } = useServices();
  const { coach, common } = useWording();
  const go = useGo();
  const learner = useLearner();
  const { examDate: saved, today, now } = learner;
  const [picked, setPicked] = useState(saved && saved >= today ? saved : undefined);
  const { target, outlook } = todaysGoal({ ...learner, examDate: picked });

  function save(examDate?: Day) {
    records.perform(changeSettings({ examDate }));
    go.back();
  }

  function renderDay(date: Date) {
    const day = dayOf(date);
    const isPast = day < today;
    return (
      <Tappable
        testID={`day-${day}`}
        role="radio"
        aria-label={common.date(date)}
        aria-checked={day === picked}
        disabled={isPast}
        onPress={() => setPicked(day)}
        style={[styles.day, day === today && styles.today, day === picked && styles.picked]}
      >
        <Words
          kind={isPast ? 'cell' : 'button'}
          ink={isPast ? 'muted' : 'heading'}
          colour={day === picked ? primary.ink : undefined}
          centred
        >
          {date.getDate()}
        </Words>
      </Tappable>
    );
  }

  return (
    <ScrollPage
      title={coach.examDate}
      onBack={go.back}
      footer={
        <>
          <ActionButton
            testID="clear-date"
            label={coach.clearDate}
            look="outlined"
            grow
            onPress={() => save()}
          />
          <ActionButton
            testID="save-date"
            label={coach.saveDate}
            grow
            disabled={!picked}
            onPress={() => save(picked)}
          />
        </>
      }
    >
      <Card flush style={styles.calendar}>
        <MonthGrid start={picked ? parseISO(picked) : now} earliest={now} renderDay={renderDay} />
      </Card>
      <Card title={picked ? common.date(parseISO(picked)) : coach.noDate} dense>
        {picked !== undefined && <Words bold>{coach.perDay(target)}</Words>}
        <Words ink="secondary">
          {outlook === 'tooShort' ? coach.outlooks.tooShort : coach.dateHint}
        </Words>
      </Card>
    </ScrollPage>
  );
}

const useStyles = themedStyles(({ surface, solid }) => ({
  // Seven 44-point days need nearly all of a 320-point phone.
  calendar: { width: '100%', minWidth: 312, alignSelf: 'center', paddingVertical: 8 },
  day: { borderRadius: radius.button, borderWidth: 3, borderColor: surface.card },
  today: { backgroundColor: surface.accent },
  picked: { backgroundColor: solid.primary.fill },
}));
