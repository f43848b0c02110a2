import type { PrinterLanguage } from '../types';
import { escposProtocol } from './escpos';
import type { PrinterProtocol } from './printerProtocol';
import { tsplProtocol } from './tspl';
import { zplProtocol } from './zpl';

export const PROTOCOLS_BY_LANGUAGE: Record<PrinterLanguage, PrinterProtocol> = {
  zpl: zplProtocol,
  tspl: tsplProtocol,
  escpos: escposProtocol,
};
