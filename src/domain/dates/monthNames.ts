const NAMES = [
  'ianuarie ian january jan',
  'februarie feb febr february',
  'martie mar mart march',
  'aprilie apr april',
  'mai may',
  'iunie iun june jun',
  'iulie iul july jul',
  'august aug',
  'septembrie sep sept september',
  'octombrie oct october',
  'noiembrie noi nov november',
  'decembrie dec december',
];

const NUMBERS = new Map(
  NAMES.flatMap((names, index) => names.split(' ').map(name => [name, index + 1])),
);

/** From 1 to 12, for a lower-case name in Romanian or English, whole or shortened. */
export function monthNamed(word: string): number | undefined {
  return NUMBERS.get(word);
}
