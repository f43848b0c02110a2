import { startPreviewServer } from './startPreviewServer';

/** Passes the preview's address to the workers, and returns the teardown. */
export default async function setUpPreview(): Promise<() => void> {
  const preview = await startPreviewServer();
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}
