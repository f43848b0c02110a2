import { setUpAdminTests } from '@test/admin/setUpAdminTests';
import { expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

const { createAdmin } = setUpAdminTests();

it('accepts a night shift whose break is after midnight', async () => {
  const admin = await createAdmin();

  await admin.importCsv('shifts', [
    'Shift,Start time,End time,Break start,Break end',
    'Night,8 PM,5 AM,0:30,1:00',
  ]);

  expect(await admin.exportLines('shifts')).toContain('Night,20:00,05:00,00:30,01:00,false');
});

it.each([
  ['Day,8:00,17:00,1:00,2:00', 'not within the shift'],
  ['Day,8:00,17:00,13:00,', 'needs a start and an end'],
  ['Day,8:00,5:00,,', '"5:00" is ambiguous'],
])('refuses the row %j', async (line, expectedMessage) => {
  const admin = await createAdmin();

  const result = admin.importCsv('shifts', ['shift,start,end,break_start,break_end', line]);

  await expect(result).rejects.toThrow(expectedMessage);
});

it('refuses a shift from the time cell 8:00 to the time cell 5:00', async () => {
  const admin = await createAdmin();
  const buildTimeCell = (hour) => ({ value: hour / 24, format: 'h:mm' });
  const workbook = await writeExcelFile([
    ['shift', 'start', 'end'],
    ['Day', buildTimeCell(8), buildTimeCell(5)],
  ]).toBuffer();

  const result = admin.importFile('shifts', await admin.writeTemporaryFile('xlsx', workbook));

  await expect(result).rejects.toThrow('"05:00" is ambiguous after a start at 08:00');
});
