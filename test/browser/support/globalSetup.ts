import { startPreviewServer } from './startPreviewServer';

/** Serves the preview to the workers, unless `PREVIEW_URL` names one that is already running. */
export default async function setUpPreview(): Promise<(() => void) | undefined> {
  if (process.env.PREVIEW_URL) return undefined;
  const preview = await startPreviewServer();
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}
