import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqlFile } from './sql';

export const expoFile = (name: string): SqlFile => ({
  // On Android a shared connection closes when any one of its wrappers is collected.
  open: () => openDatabaseAsync(name, { useNewConnection: true }),
  remove: () => deleteDatabaseAsync(name),
});
