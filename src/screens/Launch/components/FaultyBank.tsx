import { Panel, Words } from '../../../components/atoms';
import { TroublePage } from '../../../components/templates';
import { useWording } from '../../../config';

const FAULTS_SHOWN = 3;

export function FaultyBank({ faults }: { faults: string[] }) {
  return (
    <TroublePage testID="integrity-error" {...useWording().trouble.bank}>
      <Panel>
        <Words kind="caption" ink="muted" selectable>
          {faults.slice(0, FAULTS_SHOWN).join('\n')}
        </Words>
      </Panel>
    </TroublePage>
  );
}
