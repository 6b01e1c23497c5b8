export function convertToCents(euros: number): number {
  return Math.round(euros * 100);
}

export function convertToEuros(cents: number | null): number | null {
  return cents === null ? null : cents / 100;
}
