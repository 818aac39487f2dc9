import type { Measure } from './units';

export const MEGABYTE = 1e6;

export function bytesMeasure(bytes: number): Measure {
  const megabytes = bytes / MEGABYTE;
  const [amount, unit] = megabytes < 999.5 ? [megabytes, 'MB'] : [megabytes / 1000, 'GB'];
  if (amount === 0 || amount >= 9.95) return { value: amount.toFixed(0), unit };
  return { value: Math.max(0.1, amount).toFixed(1), unit };
}

export function formatBytes(bytes: number): string {
  const { value, unit } = bytesMeasure(bytes);
  return `${value} ${unit}`;
}
