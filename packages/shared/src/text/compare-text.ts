/** For `sort`. By code unit, which orders days, times and instants, and is alike on every device. */
export function compareText(one: string, other: string): number {
  return Number(one > other) - Number(one < other);
}
