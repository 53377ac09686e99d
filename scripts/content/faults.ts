import * as v from 'valibot';

export interface Fault {
  /** The source file, with the question or skill where there is one. */
  where: string;
  message: string;
}

function messagesOf(error: unknown): string[] {
  if (v.isValiError(error)) {
    return error.issues.map(issue => {
      const field = v.getDotPath(issue) ?? 'the file';
      if (issue.expected === 'never') return `${field}: there is no such field`;
      return `${field}: ${issue.received === 'undefined' ? 'it is missing' : issue.message}`;
    });
  }
  return [error instanceof Error ? error.message : String(error)];
}

/** Gathers every mistake in the sources, so that one run reports them all. */
export class Faults {
  readonly all: Fault[] = [];

  add(where: string, ...messages: string[]) {
    this.all.push(...messages.map(message => ({ where, message })));
  }

  /** What `read` gives for each file; a file for which it throws is reported and left out. */
  fromEach<T>(
    files: string[],
    read: (file: string) => T | T[],
    name = (file: string) => file,
  ): T[] {
    return files.flatMap(file => {
      try {
        return read(file);
      } catch (error) {
        this.add(name(file), ...messagesOf(error));
        return [];
      }
    });
  }

  report(only?: RegExp): number {
    const shown = this.all.filter(({ where }) => !only || only.test(where));
    for (const { where, message } of shown) console.error(`${where}: ${message}`);
    return shown.length;
  }
}
