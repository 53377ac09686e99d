import { useFonts } from 'expo-font';
import { useEffect, useMemo } from 'react';
import type { ReactNode } from 'react';
import BootSplash from 'react-native-bootsplash';
import { useStore } from 'zustand';
import { BundledImages } from '../../components/atoms';
import { KnownSkills } from '../../components/molecules';
import { ServicesContext } from '../../context';
import { checkBank, indexBank } from '../../modules/bank';
import { FONT_FILES } from '../../theme/fontFiles';
import { FaultyBank } from './components/FaultyBank';
import { StorageTrouble } from './components/StorageTrouble';
import { useSharedServices } from './hooks/useSharedServices';
import type { Parts } from './hooks/useSharedServices';

export type { Parts };

/** Holds the splash until fonts, bank and records are ready, and shows `children` only if all are sound. */
export function Launch({ children, ...parts }: Parts & { children: ReactNode }) {
  const { bank: source, records } = parts;
  const check = useMemo(
    () => checkBank(source.data, key => Object.hasOwn(source.images, key)),
    [source],
  );
  const bank = useMemo(() => (check.ok ? indexBank(check.bank) : undefined), [check]);
  const isOpen = useStore(records.state, state => state.isOpen);
  const fault = useStore(records.state, state => state.fault);
  // Text in the system's font is better than no app.
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isReady = (hasFonts || !!fontError) && (isOpen || !!fault || !check.ok);
  const services = useSharedServices(parts, bank, isReady && isOpen);

  useEffect(() => {
    if (isReady) BootSplash.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (!check.ok) return <FaultyBank faults={check.faults} />;
  if (fault) return <StorageTrouble kind={fault.kind} records={records} />;
  return (
    <ServicesContext value={services}>
      <BundledImages value={source.images}>
        <KnownSkills value={parts.course.skills}>{children}</KnownSkills>
      </BundledImages>
    </ServicesContext>
  );
}
