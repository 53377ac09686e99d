import { useServices } from '../context';
import { useLoaded } from './useLoaded';

/** Undefined only in the moment before the course has first loaded. */
export function useTeaching(isNeeded = true) {
  const { loaded, load } = useServices().teaching;
  return useLoaded(isNeeded && !loaded ? load : undefined) ?? loaded;
}
