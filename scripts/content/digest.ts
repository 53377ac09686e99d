import { createHash } from 'node:crypto';

export const digest = (data: string | Buffer) =>
  createHash('sha1').update(data).digest('hex').slice(0, 16);
