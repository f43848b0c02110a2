import type { InspectionType, ModuleId } from '@topstitch/domain';

/** A setting that is left out keeps its default or its stored value. */
export interface FactorySettings {
  name?: string;
  /** An IANA name, such as Asia/Dhaka. */
  timeZone?: string;
  photoRequiredOnReject?: boolean;
  labelPrintingEnabled?: boolean;
  enabledModules?: ModuleId[];
  inspectionTypes?: InspectionType[];
  operations?: string[];
}
