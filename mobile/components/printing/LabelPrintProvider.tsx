import type { PropsWithChildren, ReactNode } from 'react';
export function LabelPrintProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
