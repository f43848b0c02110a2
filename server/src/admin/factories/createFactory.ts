import { randomUUID } from 'node:crypto';
import { getCodeKey, OUT_OF_TOLERANCE_CODE, type Translations } from '@topstitch/domain';
import type { Database } from '../../database/createDatabase';
import type { Row } from '../../database/tables';
import { AdminError } from '../AdminError';
import { createCatalogId } from '../catalogKeys';
import type { FactorySettings } from './factorySettings';

/** Model-written. A factory can replace them by importing the defect type's code. */
const OUT_OF_TOLERANCE_TRANSLATIONS: Translations = {
  ar: 'خارج حدود السماح',
  bn: 'টলারেন্সের বাইরে',
  my: 'ခွင့်ပြုအတိုင်းအတာ ကျော်လွန်',
  zh: '尺寸超差',
  he: 'חריגה מהטולרנס',
  id: 'Di luar toleransi',
  tr: 'Tolerans dışı',
  vi: 'Ngoài dung sai',
};

/** Creates a factory with the built-in defect type of flagged measurement points. */
export function createFactory(
  database: Database,
  settings: FactorySettings & { code: string; name: string; timeZone: string },
): Promise<Row<'factories'>> {
  return database.transaction().execute(async (transaction) => {
    const factory = await transaction
      .insertInto('factories')
      .values({ ...settings, id: randomUUID(), codeKey: getCodeKey(settings.code) })
      .onConflict((conflict) => conflict.column('codeKey').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!factory) {
      throw new AdminError(
        `A factory with the code "${settings.code}" already exists. Change it with "factory update".`,
      );
    }

    await transaction
      .insertInto('defectTypes')
      .values({
        id: createCatalogId(factory.id, 'defect-type', OUT_OF_TOLERANCE_CODE),
        factoryId: factory.id,
        code: OUT_OF_TOLERANCE_CODE,
        codeKey: OUT_OF_TOLERANCE_CODE,
        name: 'Out of tolerance',
        translations: OUT_OF_TOLERANCE_TRANSLATIONS,
        category: 'measurement',
      })
      .execute();
    return factory;
  });
}
