export const DEMO_FACTORY_CODE = 'DEMO';
export const DEMO_PASSWORD = 'topstitch-demo';

/** Accounts for manual use and browser tests. `tables/users.csv` lists every account. */
export const DEMO_LOGINS = {
  inspector: { userId: 'QC-0412', description: 'Inspector, Line 4' },
  secondInspector: { userId: 'QC-0413', description: 'Inspector, Line 4' },
  supervisor: { userId: 'SV-04', description: 'Supervisor, Lines 4, 2 and 1' },
  manager: { userId: 'QA-01', description: 'QA manager, whole factory' },
  disabled: { userId: 'QC-0499', description: 'Disabled account' },
} as const;

/** Uninspected bundles of 20 on Line 4, as are B6 to B40. B1's pieces are B1-001 to B1-020. */
export const DEMO_SAMPLE_CODES = [
  { code: 'B1-001', description: 'T-shirt, measured in centimeters' },
  { code: 'B2-001', description: 'Polo, measured in inches' },
  { code: 'B3-001', description: 'Jeans, with an unequal tolerance' },
  { code: 'B4-001', description: 'Woven shirt' },
  { code: 'B5-001', description: 'A size with no measurement specs' },
  { code: 'B6', description: 'A whole bundle of 20 polos' },
] as const;
