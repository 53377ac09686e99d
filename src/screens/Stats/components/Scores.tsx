import type { ReactNode } from 'react';
import { Card, Words } from '../../../components/atoms';
import { SittingList } from '../../../components/organisms';
import { useWording } from '../../../config';
import { useGo, useProgress } from '../../../hooks';
import { PASS_PERCENT } from '../../../modules/exam';
import type { StackRoutes } from '../../../navigation/routes';
import { ScoreGraph } from './ScoreGraph';

type Props = StackRoutes['PastResults'] & {
  graphTitle: string;
  listTitle: string;
  /** Goes between the graph and the list. */
  children?: ReactNode;
};

/** The scores of some papers, as a graph and as results to open. */
export function Scores({ papers, graphTitle, listTitle, children }: Props) {
  const { stats } = useWording();
  const go = useGo();
  const sittings = useProgress(progress => progress.sittings).filter(({ examNo }) =>
    papers.includes(examNo),
  );
  return (
    <>
      <Card title={graphTitle} dense>
        {sittings.length > 0 && <ScoreGraph sittings={sittings} />}
        <Words kind="caption" ink="muted">
          {sittings.length ? stats.passLine(PASS_PERCENT) : stats.noTrend}
        </Words>
      </Card>
      {children}
      <SittingList
        title={listTitle}
        sittings={sittings}
        onOpen={go.toResult}
        onOpenAll={() => go.push('PastResults', { papers })}
      />
    </>
  );
}
