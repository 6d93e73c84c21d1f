import { createHash } from 'node:crypto';

export type Dice = ReturnType<typeof diceOf>;

/** Choices that depend on the seed alone, so that each actor repeats its own whatever the others do. */
export function diceOf(seed: string) {
  let throws = 0;
  const fraction = () => createHash('sha1').update(`${seed} ${throws++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (min: number, max: number) => min + Math.floor(fraction() * (max - min + 1));
  return {
    between,
    chance: (share: number) => fraction() < share,
    pick<T>(choices: readonly T[]): T {
      const choice = choices[between(0, choices.length - 1)];
      if (choice === undefined) throw new Error('There is nothing to choose from');
      return choice;
    },
  };
}
