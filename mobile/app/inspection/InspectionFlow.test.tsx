import { act, screen } from '@testing-library/react-native';
import { renderApp } from '@test/app/renderApp';
import { addDefect, advanceTime, pressButton, scanCode, tapMarker } from '@test/app/userActions';

describe('hardware back button', () => {
  let deviceEvents;

  async function pressHardwareBack() {
    act(() => deviceEvents.emitBackPress());
    await advanceTime();
  }

  beforeEach(async () => {
    ({ deviceEvents } = await renderApp());
    await scanCode('B1-001');
    await pressButton('Alter');
    await addDefect();
  });

  it('closes an open sheet and stays on the step', async () => {
    await tapMarker('Collar');

    await pressHardwareBack();

    expect(screen.queryByPlaceholderText('Search defects')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Alter' })).toBeOnTheScreen();
  });

  it("closes a sheet whose listener is older than the flow's", async () => {
    await tapMarker('Collar');
    deviceEvents.backButtonListeners.reverse();

    await pressHardwareBack();

    expect(screen.getByRole('heading', { name: 'Alter' })).toBeOnTheScreen();
  });

  it('asks before it discards entries', async () => {
    await pressHardwareBack();

    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });
});
