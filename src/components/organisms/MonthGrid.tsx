import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../config';
import { layout } from '../../theme';
import { GlyphButton, Words } from '../atoms';

interface Props {
  /** Days in the first month shown, and in the earliest and latest that can be turned to. */
  start: Date;
  earliest?: Date;
  latest?: Date;
  renderDay(date: Date): ReactNode;
}

const WEEK = 7;
/** A shade under a seventh, so that rounding never pushes Saturday onto the next line. */
const COLUMN_PERCENT = 14.28;

export function MonthGrid({ start, earliest, latest, renderDay }: Props) {
  const { coach, common } = useWording();
  const [month, setMonth] = useState(() => startOfMonth(start));
  const following = addMonths(month, 1);
  const cell = (content: ReactNode, at: number) => (
    <View
      key={at}
      style={[styles.cell, at === WEEK && { marginLeft: `${month.getDay() * COLUMN_PERCENT}%` }]}
    >
      {content}
    </View>
  );
  const weekdays = common.weekdays.map(day => (
    <Words key={day} kind="cell" ink="muted" centred aria-hidden>
      {day}
    </Words>
  ));
  const days = Array.from({ length: getDaysInMonth(month) }, (_, at) =>
    renderDay(addDays(month, at)),
  );

  return (
    <View>
      <View style={layout.row}>
        <GlyphButton
          testID="previous-month"
          icon="back"
          name={coach.previousMonth}
          bare
          disabled={earliest && earliest >= month}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Words kind="button" centred style={layout.fill}>
          {common.month(month)}
        </Words>
        <GlyphButton
          testID="next-month"
          icon="forward"
          name={coach.nextMonth}
          bare
          disabled={latest && latest < following}
          onPress={() => setMonth(following)}
        />
      </View>
      <View style={styles.grid}>{[...weekdays, ...days].map(cell)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  cell: { width: `${COLUMN_PERCENT}%` },
});
