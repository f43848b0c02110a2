/** Returns a fixed-offset time zone in which the current hour is `localHour`. */
export function findTimeZoneAtHour(localHour: number): string {
  // The modulo wraps the offset into the range from -12 to 11.
  const offsetHours = ((localHour - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign of an Etc/GMT zone is the opposite of its offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}
