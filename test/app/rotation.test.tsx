import { act } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { setWindowSize } from './setWindowSize';
import { addDefect, pressButton, pressControl, scanCode } from './userActions';

it('keeps a photo that was taken on the open defect sheet after a rotation', async () => {
  const { syncApi } = await renderApp();
  await scanCode('B1-001');
  await pressButton('Alter');
  await addDefect();
  await pressButton(/^Skipped stitch/);
  act(() => setWindowSize('landscapePhone'));

  await pressButton('Add a photo', /Change the location/);
  await pressControl('radio', 'Whole garment');
  await pressButton('Done', /^Save and send to repair/);

  expect(syncApi.storedRecords[0].defects[0].photoIds).toHaveLength(1);
});
