import { OUT_OF_TOLERANCE_CODE } from '@topstitch/domain';
import { selectCatalog } from '../catalog/catalogSlice';
import { selectUser } from '../session/sessionSlice';
import { selectWorkContext } from '../settings/settingsSelectors';
import type { AppThunk } from '../types';
import type { RecordContext } from './buildRecords';

export function getRecordContext(): AppThunk<RecordContext> {
  return (_dispatch, getState, { clock, services }) => {
    const user = selectUser(getState());
    if (!user) throw new Error('a record requires a signed-in user');
    const { catalogVersion, defectTypes } = selectCatalog(getState());

    return {
      ...selectWorkContext(getState()),
      inspectorId: user.id,
      createdAt: new Date(clock.getTimeMs()).toISOString(),
      catalogVersion,
      outOfToleranceTypeId: defectTypes.find(({ code }) => code === OUT_OF_TOLERANCE_CODE)?.id,
      createUuid: () => services.randomSource.createUuid(),
    };
  };
}
