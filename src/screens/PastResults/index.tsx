import { SittingRow } from '../../components/organisms';
import { ListPage } from '../../components/templates';
import { useWording } from '../../config';
import { useGo, useProgress } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';

export function PastResults({ route }: ScreenProps<'PastResults'>) {
  const go = useGo();
  const sittings = useProgress(progress => progress.sittings);
  return (
    <ListPage
      title={useWording().result.past}
      onBack={go.back}
      rows={sittings.filter(({ examNo }) => route.params.papers.includes(examNo)).reverse()}
      keyOf={sitting => sitting.id}
      renderRow={(sitting, isFirst) => (
        <SittingRow sitting={sitting} isFirst={isFirst} onOpen={go.toResult} />
      )}
    />
  );
}
