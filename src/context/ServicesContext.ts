import { createContext, useContext } from 'react';
import type { Bank } from '../modules/bank';
import type { Clock } from '../modules/clock';
import type { Skill } from '../modules/course';
import type { RecordStore } from '../modules/records';
import type { Teaching } from '../modules/teaching';

export interface Services {
  bank: Bank;
  skills: readonly Skill[];
  records: RecordStore;
  clock: Clock;
  teaching: { loaded?: Teaching; load(): Promise<Teaching> };
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it');
  return services;
}
