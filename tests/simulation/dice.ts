/** Every choice in a simulation comes from here, so one seed gives one history. */
export function seededDice(seed: number) {
  // sfc32: 128 bits of state, so that millions of ids do not repeat.
  let [a, b, c, d] = [0x9e3779b9, 0x243f6a88, seed | 0, 1];
  function word() {
    const result = (((a + b) | 0) + d) | 0;
    d = (d + 1) | 0;
    a = b ^ (b >>> 9);
    b = (c + (c << 3)) | 0;
    c = (((c << 21) | (c >>> 11)) + result) | 0;
    return result >>> 0;
  }
  for (let warm = 0; warm < 16; warm++) word();

  const random = () => word() / 2 ** 32;
  const between = (least: number, most: number) =>
    least + Math.floor(random() * (most - least + 1));
  const hex = () => word().toString(16).padStart(8, "0");

  return {
    random,
    between,
    chance: (probability: number) => random() < probability,
    pick: <T>(items: readonly T[]): T | undefined => items[between(0, items.length - 1)],
    /** Up to `count` different items, in random order. */
    some<T>(items: readonly T[], count: number) {
      const rest = [...items];
      const size = Math.min(count, rest.length);
      return Array.from({ length: size }, () => rest.splice(between(0, rest.length - 1), 1)[0]);
    },
    uuid() {
      const x = hex() + hex() + hex() + hex();
      return `${x.slice(0, 8)}-${x.slice(8, 12)}-4${x.slice(13, 16)}-8${x.slice(17, 20)}-${x.slice(20)}`;
    },
  };
}

export type Dice = ReturnType<typeof seededDice>;
