import type { Draft } from '@/store/draft/draft';

export interface StepScreenProps {
  draft: Draft;
  onBack: () => void;
}
