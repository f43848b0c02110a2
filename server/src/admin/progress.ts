import { SingleBar } from 'cli-progress';

/** Work that ends sooner shows no progress bar. */
const DISPLAY_DELAY_MS = 1500;

export type ProgressListener = (stage: string, doneCount: number, totalCount: number) => void;

/** Runs `operation` with a progress bar on standard error, or a line every 5 s in a log. */
export async function runWithProgress<Result>(
  operation: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result> {
  const displayTimeMs = Date.now() + DISPLAY_DELAY_MS;
  const progressBar = new SingleBar({
    format: '{stage} [{bar}] {value}/{total}',
    stream: process.stderr,
    clearOnComplete: true,
    linewrap: true,
    noTTYOutput: true,
    notTTYSchedule: 5000,
  });

  try {
    return await operation((stage, doneCount, totalCount) => {
      if (progressBar.isActive) {
        progressBar.setTotal(totalCount);
        progressBar.update(doneCount, { stage });
      } else if (Date.now() >= displayTimeMs && doneCount < totalCount) {
        progressBar.start(totalCount, doneCount, { stage });
      }
    });
  } finally {
    progressBar.stop();
  }
}
