import { useDeferredValue, useMemo, useState } from 'react';
import { useIsPainted, Words } from '../../components/atoms';
import { Announcement, Message } from '../../components/molecules';
import { ListPage } from '../../components/templates';
import { useWording } from '../../config';
import { useServices } from '../../context';
import { useGo, useProgress, useTeaching } from '../../hooks';
import { FoundRow } from './components/FoundRow';
import { SearchField } from './components/SearchField';

/** Above the keyboard. */
const ROWS_IN_VIEW = 5;

export function Search() {
  const { bank } = useServices();
  const wording = useWording().search;
  const statuses = useProgress(progress => progress.statuses);
  const [typed, setTyped] = useState('');
  const query = typed.trim();

  // The index is built after the screen is painted, while the keyboard comes up.
  const teaching = useDeferredValue(useTeaching(), null);
  const search = useMemo(() => teaching?.searchWith(bank.questions), [teaching, bank]);
  const found = useMemo(
    () => search?.(query).filter(hit => !('question' in hit) || hit.id in statuses),
    [search, query, statuses],
  );
  const rows = useIsPainted(query) ? found : found?.slice(0, ROWS_IN_VIEW);
  const tally = query && found ? wording.found(found.length) : undefined;

  return (
    <ListPage
      title={wording.title}
      onBack={useGo().back}
      underBar={<SearchField value={typed} onChange={setTyped} />}
      rows={rows ?? []}
      keyOf={hit => hit.id}
      renderRow={(hit, isFirst) => <FoundRow hit={hit} isFirst={isFirst} />}
      whenEmpty={
        tally ? (
          <Message icon="search" title={wording.nothing(query)} hint={wording.nothingHint} />
        ) : (
          <Message testID="search-hint" icon="search" title={wording.field} hint={wording.hint} />
        )
      }
    >
      <Announcement text={tally}>
        <Words testID="found" kind="caption" ink="muted">
          {tally}
        </Words>
      </Announcement>
    </ListPage>
  );
}
