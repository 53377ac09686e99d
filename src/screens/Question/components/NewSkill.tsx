import { ActionButton, TapShield } from '../../../components/atoms';
import { NoteBody } from '../../../components/organisms';
import { ScrollPage } from '../../../components/templates';
import { useWording } from '../../../config';
import { useNote } from '../../../hooks';

interface Props {
  skill: string;
  onQuit(): void;
  onDone(): void;
}

/** In a study run, a skill never met opens with its note. */
export function NewSkill({ skill, onQuit, onDone }: Props) {
  const wording = useWording();
  const note = useNote(skill);
  return (
    <ScrollPage
      title={wording.note.firstTime}
      footer={
        <>
          <ActionButton
            testID="quit"
            label={wording.question.quit}
            look="outlined"
            pill
            onPress={onQuit}
          />
          <ActionButton
            testID="next"
            label={wording.note.toQuestion}
            trailingIcon="arrow"
            look="lime"
            pill
            onPress={onDone}
          />
          <TapShield />
        </>
      }
    >
      {note && <NoteBody {...note} />}
    </ScrollPage>
  );
}
