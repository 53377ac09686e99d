import { useWording } from '../../config';
import { Frame } from './Frame';

/** A read can wait behind a slow write, and the candidate must still have a way out. */
export function WaitingPage({ onBack }: { onBack(): void }) {
  return <Frame title={useWording().common.loading} onBack={onBack} />;
}
