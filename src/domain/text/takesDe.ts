/** In Romanian, `de` comes between a count of 20 or more and its noun, unless it ends in 01 to 19. */
export function takesDe(count: number): boolean {
  return count >= 20 && (count % 100 === 0 || count % 100 >= 20);
}
