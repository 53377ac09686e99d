import { useState } from 'react';
import { FilterPills, ItemGrid, PillSwitch } from '../../components/molecules';
import { ScrollPage } from '../../components/templates';
import { useWording } from '../../config';
import { useGo, useTeaching } from '../../hooks';
import type { Item } from '../../modules/course';
import { unique } from '../../modules/lists';

const KINDS = ['picture', 'symbol'] as const;

export function PictureBook() {
  const { book, learn } = useWording();
  const go = useGo();
  const [kind, setKind] = useState<Item['kind']>('picture');
  const [picked, setPicked] = useState<string>();
  const items = useTeaching()?.items.filter(item => item.kind === kind) ?? [];
  const families = unique(items.map(item => item.family));
  const family = families.find(one => one === picked) ?? families[0];

  return (
    <ScrollPage title={learn.book} onBack={go.back}>
      <PillSwitch
        name={book.kind}
        options={KINDS.map(value => ({ value, label: book.kinds[value], testID: `book-${value}` }))}
        selected={kind}
        onSelect={setKind}
      />
      <FilterPills
        key={kind}
        name={book.family}
        options={families.map(value => ({ value, label: value }))}
        selected={family}
        onSelect={setPicked}
      />
      <ItemGrid items={items.filter(item => item.family === family)} onOpen={go.toItem} />
    </ScrollPage>
  );
}
