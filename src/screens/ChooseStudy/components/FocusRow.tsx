import type { ComponentProps } from 'react';
import { ListRow } from '../../../components/molecules';
import { useResume, useStartMade } from '../../../hooks';
import type { Focus } from '../../../modules/coach';

type Props = Omit<ComponentProps<typeof ListRow>, 'onPress'> & { focus: Focus };

/** Starts a study run with one focus, or resumes the one that was left. */
export function FocusRow({ focus, hint, ...row }: Props) {
  const kind = { mode: 'study', subject: focus } as const;
  const startMade = useStartMade();
  const resume = useResume(kind);
  return (
    <ListRow
      {...row}
      testID={`study-${focus}`}
      hint={resume?.label ?? hint}
      onPress={resume?.onPress ?? (() => startMade(kind))}
    />
  );
}
