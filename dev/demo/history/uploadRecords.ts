import type { QualityRecord } from '@topstitch/domain';
import type { Database } from '@topstitch/server/database/createDatabase';
import { ingestRecords } from '@topstitch/server/inspections/ingestRecords';
import { storePhoto } from '@topstitch/server/photos/storePhoto';
import { loadFactoryCatalog } from '@topstitch/server/reference-data/loadFactoryCatalog';
import { splitIntoChunks } from '../../splitIntoChunks';
import { DEMO_LOGINS } from '../demoLogins';
import { renderDefectPicture } from '../pictures/renderDefectPicture';
import { getRow, type HistoryContext } from './historyContext';

const BATCH_SIZE = 400;

interface Storage {
  database: Database;
  photoDirectory: string;
}

/** Stores the pictures collected in `context`, then ingests `records`. Throws if one is refused. */
export async function uploadRecords(
  storage: Storage,
  { catalog, nowMs, pictures }: HistoryContext,
  records: QualityRecord[],
): Promise<void> {
  const factoryId = catalog.factory.id;
  const uploaderId = getRow(catalog.inspectors, 'displayCode', DEMO_LOGINS.supervisor.userId).id;
  await Promise.all(
    [...pictures].map(async ([id, picture]) => {
      const content = await renderDefectPicture(picture);
      await storePhoto(storage, { factoryId, id, uploadedBy: uploaderId, content });
    }),
  );
  pictures.clear();

  const upload = {
    factoryCatalog: await loadFactoryCatalog(storage.database, factoryId),
    uploaderId,
    deviceId: null,
    allowedInspectorIds: catalog.inspectors.map((inspector) => inspector.id),
    receivedAt: new Date(nowMs),
  };
  for (const batch of splitIntoChunks(records, BATCH_SIZE)) {
    const { errors } = await ingestRecords(storage.database, { ...upload, records: batch });
    const [failure] = errors;
    if (failure) {
      const [record, error] = failure;
      throw new Error(`demo record ${record.id} was refused: ${error.message}`);
    }
  }
}
