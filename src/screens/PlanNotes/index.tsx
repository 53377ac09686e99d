import { StyleSheet, View } from 'react-native';
import { Card, Prose } from '../../components/atoms';
import { LabelBadge } from '../../components/molecules';
import { ScrollPage } from '../../components/templates';
import { useWording } from '../../config';
import { useGo, usePlanSheet } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';

export function PlanNotes({ route }: ScreenProps<'PlanNotes'>) {
  const sheet = usePlanSheet(route.params.sheet);
  return (
    <ScrollPage title={useWording().viewer.notes} onBack={useGo().back}>
      <Card title={sheet?.title}>
        {sheet?.notes.map((note, at) => (
          <View key={note} style={styles.note}>
            <LabelBadge label={String(at + 1)} state="open" />
            <Prose text={note} kind="explanation" fill />
          </View>
        ))}
      </Card>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ note: { flexDirection: 'row', gap: space.s } });
