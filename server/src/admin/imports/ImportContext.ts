import type { MeasurementUnit } from '@topstitch/domain';
import type { DateOrder } from '../cells/dateOrder';
import type { FactoryContext } from '../factories/loadFactoryContext';
import type { ProgressListener } from '../progress';
import type { SheetSource } from '../spreadsheet/readSheet';
import type { SheetContext } from './parseRows';

export interface ImportOptions extends SheetSource {
  /** Runs the whole import, then rolls it back. */
  isDryRun?: boolean;
  dateOrder?: DateOrder;
  /** The style of measurement specs whose file names none. */
  styleCode?: string;
  /** The unit of measurement specs whose file names none. */
  unit?: MeasurementUnit;
  /** The headers of a measurement chart's size columns. By default they are recognized. */
  sizes?: string[];
  onProgress?: ProgressListener;
}

/** `database` is the import's transaction. */
export interface ImportContext extends FactoryContext, SheetContext {
  options: ImportOptions;
}
