import { expect } from '@playwright/test';
import initSqlJs from 'sql.js';

/** expo-sqlite keeps each file in a pool, behind a header that holds its name. */
const HEADER_BYTES = 4096;

/** Leaves the app, then reads its database file after writing `bytes` at `position`, if given. */
async function withFile(page, patch) {
  await page.goto(`${process.env.RELEASE_URL}/metadata.json`);
  return page.evaluate(
    async ([header, change]) => {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('expo-sqlite');
      for await (const handle of folder.values()) {
        if (!/tsuden\.db\0/.test(await (await handle.getFile()).slice(0, 512).text())) continue;
        if (change) {
          const stream = await handle.createWritable({ keepExistingData: true });
          await stream.write({
            type: 'write',
            position: header + change.position,
            data: new Uint8Array(change.bytes),
          });
          await stream.close();
        }
        return new Uint8Array(await (await handle.getFile()).slice(header).arrayBuffer());
      }
      throw new Error('There is no database file');
    },
    [HEADER_BYTES, patch],
  );
}

export const databaseBytes = page => withFile(page);

/** Gives a function that queries a copy of the file, with a SQLite that is not the app's. */
export async function inspectDatabase(page) {
  const database = new (await initSqlJs()).Database(await withFile(page));
  return query => database.exec(query)[0]?.values ?? [];
}

const USER_VERSION_AT = 60;

/** Gives the file's new bytes. It may stay locked for a moment after the app's page has gone. */
async function patched(page, position, bytes) {
  await expect(() => withFile(page, { position, bytes })).toPass();
  return databaseBytes(page);
}

export const damage = page => patched(page, 0, [1, 2, 3, 4]);
export const makeNewer = page => patched(page, USER_VERSION_AT, [0, 0, 0, 99]);
