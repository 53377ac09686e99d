/** The English must have every entry of the Japanese, with the same parameters. */
export const both = <T>(ja: T, en: NoInfer<T>) => ({ ja, en });

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;
