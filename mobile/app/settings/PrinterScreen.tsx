export function PrinterScreen(): null {
  return null;
}
