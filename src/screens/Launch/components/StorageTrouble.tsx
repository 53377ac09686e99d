import { useState } from 'react';
import { ActionButton } from '../../../components/atoms';
import { Dialog } from '../../../components/organisms';
import { TroublePage } from '../../../components/templates';
import { useWording } from '../../../config';
import type { FaultKind, RecordStore } from '../../../modules/records';

export function StorageTrouble({ kind, records }: { kind: FaultKind; records: RecordStore }) {
  const { trouble } = useWording();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <TroublePage testID={`storage-${kind}`} {...trouble.storage[kind]}>
      <ActionButton testID="retry" label={trouble.retry} onPress={records.reopen} />
      {kind === 'damaged' && (
        <ActionButton
          testID="start-afresh"
          label={trouble.startAfresh}
          look="warning"
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && (
        <Dialog
          icon="trash"
          title={trouble.afreshTitle}
          text={trouble.afreshText}
          confirm={trouble.afreshConfirm}
          isDestructive
          onCancel={() => setIsAsking(false)}
          onConfirm={() => {
            setIsAsking(false);
            records.startAfresh();
          }}
        />
      )}
    </TroublePage>
  );
}
