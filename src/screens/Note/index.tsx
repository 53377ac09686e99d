import { ActionButton, AfterPaint, Card } from '../../components/atoms';
import { ListRow, SkillChips } from '../../components/molecules';
import { NoteBody } from '../../components/organisms';
import { ScrollPage } from '../../components/templates';
import { useWording } from '../../config';
import { useGo, useLearner, useMadeRun, useNote, useResume } from '../../hooks';
import { stageOf } from '../../modules/coach';
import type { ScreenProps } from '../../navigation/routes';

export function Note({ route }: ScreenProps<'Note'>) {
  const { skill: id } = route.params;
  const { note: wording, language } = useWording();
  const go = useGo();
  const { skills, statuses, now } = useLearner();
  const note = useNote(id);
  const drill = { mode: 'drill', subject: id } as const;
  const resume = useResume(drill);
  const start = useMadeRun(drill, !resume);
  const needs = skills.filter(skill => note?.skill.needs.includes(skill.id));

  return (
    <ScrollPage
      title={wording.title}
      onBack={go.back}
      footer={
        <ActionButton
          testID="start-drill"
          label={wording.startDrill}
          onPress={start}
          {...resume}
          trailingIcon="arrow"
          grow
        />
      }
    >
      {note && (
        <NoteBody
          {...note}
          chips={
            <SkillChips skill={note.skill} stage={stageOf(note.skill, statuses[id]?.memory, now)} />
          }
        />
      )}
      {needs.length > 0 && (
        <AfterPaint>
          <Card title={wording.needs} flush>
            {needs.map(skill => (
              <ListRow
                key={skill.id}
                title={skill.name[language]}
                onPress={() => go.toNote(skill.id)}
              />
            ))}
          </Card>
        </AfterPaint>
      )}
    </ScrollPage>
  );
}
