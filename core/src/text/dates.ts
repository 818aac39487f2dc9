const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** The day on the device's own calendar, as YYYY-MM-DD. */
export function localDate(moment: number): string {
  const date = new Date(moment);
  return `${String(date.getFullYear()).padStart(4, '0')}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}
