import { useWording } from '../../config';
import { PAPER_LENGTH } from '../../modules/bank';
import { isPass } from '../../modules/exam';
import type { Sitting } from '../../modules/records';
import { Card, Chip } from '../atoms';
import { ListRow } from '../molecules';

interface RowProps {
  sitting: Sitting;
  onOpen(sessionId: string): void;
  isFirst?: boolean;
}

export function SittingRow({
  sitting: { id, examNo, finishedAt, score },
  onOpen,
  isFirst,
}: RowProps) {
  const { common } = useWording();
  return (
    <ListRow
      testID="past-result"
      title={common.paper(examNo)}
      hint={common.dateAndTime(new Date(finishedAt))}
      trailing={
        <Chip label={`${score} / ${PAPER_LENGTH}`} tone={isPass(score) ? 'correct' : 'wrong'} />
      }
      isFirst={isFirst}
      onPress={() => onOpen(id)}
    />
  );
}

interface Props extends Pick<RowProps, 'onOpen'> {
  title: string;
  /** Oldest first. */
  sittings: readonly Sitting[];
  onOpenAll(): void;
}

const SHOWN = 3;

export function SittingList({ title, sittings, onOpen, onOpenAll }: Props) {
  const { result } = useWording();
  if (!sittings.length) return null;
  return (
    <Card title={title} flush>
      {sittings
        .slice(-SHOWN)
        .reverse()
        .map(sitting => (
          <SittingRow key={sitting.id} sitting={sitting} onOpen={onOpen} />
        ))}
      {sittings.length > SHOWN && (
        <ListRow testID="all-results" title={result.seeAll(sittings.length)} onPress={onOpenAll} />
      )}
    </Card>
  );
}
