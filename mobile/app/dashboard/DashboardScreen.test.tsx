import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '@test/app/createTestServices';
import { advanceTime, pressButton, pressControl } from '@test/app/userActions';
import { buildHourTotals, buildTotals } from '@test/dashboard/figureBuilders';
import { openDashboard, storeInspections } from '@test/dashboard/openDashboard';
import { buildDefect } from '@test/sync/recordBuilders';
import {
  TEST_DEFECT_TYPES,
  TEST_LINES,
  TEST_SHIFTS,
  TEST_STYLES,
  TEST_USERS,
} from '@test/sync/testCatalog';
import { UnreachableError } from '@/services/api/apiErrors';

async function submitTarget(text) {
  fireEvent.changeText(screen.getByLabelText('Pieces for the shift'), text);
  await pressButton('Save target');
}

describe('figures', () => {
  it('acceptance check 9: shows DHU 7.0% for 14 defects in 200 pieces', async () => {
    const services = createTestServices();
    storeInspections(services, 193);
    storeInspections(services, 7, { result: 'altered', defects: [buildDefect({ count: 2 })] });

    await openDashboard({ services });

    expect(screen.getByText('200')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^DHU/)).toHaveTextContent(/DHU7\.0%14 defects$/);
  });

  it('shows the pace against the target', async () => {
    await openDashboard({
      figures: {
        totals: buildTotals({ passedCount: 1114 }),
        targetCount: 1400,
        expectedCount: 1156,
        paceDifference: -42,
      },
    });

    for (const text of ['/ 1,400', '42 behind pace', '1,156 due by now']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("shows an hour's figures when its bar is tapped", async () => {
    const hourlyTotals = [
      buildHourTotals('09:00', { passedCount: 168, targetCount: 175 }),
      buildHourTotals('17:00', { passedCount: 12, targetCount: 0, isOvertime: true }),
    ];
    await openDashboard({ figures: { totals: buildTotals({ passedCount: 180 }), hourlyTotals } });
    fireEvent(screen.getByRole('button', { name: /^09:00/ }), 'layout', {
      nativeEvent: { layout: { width: 300 } },
    });
    await advanceTime();
    expect(screen.getByText('Overtime · 12 inspected')).toBeOnTheScreen();

    await pressButton(/^09:00 – 10:00 · 168 inspected · Target 175 · Passed 168/);

    expect(screen.getByText('168 inspected · Target 175')).toBeOnTheScreen();
  });

  it('names a repeating defect with its location and line', async () => {
    const repeatingDefect = {
      lineId: TEST_LINES.line4.id,
      defectTypeId: TEST_DEFECT_TYPES.skippedStitch.id,
      markerId: TEST_STYLES.inch.markers[0].id,
      measurementSpecId: null,
      pieceCount: 3,
    };

    await openDashboard({ figures: { repeatingDefects: [repeatingDefect] } });

    expect(screen.getByText(/Skipped stitch · Collar/)).toBeOnTheScreen();
    expect(screen.getByText(/3 pieces on Line 4 in the last hour/)).toBeOnTheScreen();
  });

  it('warns that the figures may be incomplete while a device is silent', async () => {
    const silentDevice = { lineId: TEST_LINES.line4.id, inspectorName: 'Rina', silentMinutes: 18 };

    await openDashboard({ figures: { silentDevices: [silentDevice] } });

    expect(screen.getByText("Rina's phone on Line 4 has not synced for 18 min.")).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('shows a manager the end-line figures of all lines for the running shift', async () => {
    jest.setSystemTime(new Date('2026-07-13T22:00:00Z'));

    await openDashboard({ user: TEST_USERS.manager });

    for (const name of ['Line: All lines', 'Shift: Night', 'Inspection type: End-line']) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('counts one inspection type at a time', async () => {
    const services = createTestServices();
    storeInspections(services, 2);
    storeInspections(services, 5, { type: 'inline' });
    await openDashboard({ services });
    expect(screen.getByLabelText(/^Passed · 2 /)).toBeOnTheScreen();

    await pressButton('Inspection type: End-line');
    await pressControl('radio', 'Inline');

    expect(screen.getByLabelText(/^Passed · 5 /)).toBeOnTheScreen();
  });

  it('has no type filter in a factory with one inspection type', async () => {
    const services = createTestServices();
    services.syncApi.server.updateFactory({ inspectionTypes: ['inline'] });

    await openDashboard({ services });

    expect(screen.queryByRole('button', { name: /^Inspection type/ })).toBeNull();
  });

  it('opens a line from the ranking', async () => {
    const services = createTestServices();
    storeInspections(services, 2);
    storeInspections(services, 5, { lineId: TEST_LINES.line2.id });
    await openDashboard({ services, user: TEST_USERS.manager });

    await pressButton(/Line 2/);

    expect(screen.getByRole('button', { name: 'Line: Line 2' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Passed · 5 /)).toBeOnTheScreen();
  });
});

describe('target', () => {
  it("saves a target, typed in Bengali digits, for the supervisor's line and shift", async () => {
    const { dashboardApi } = await openDashboard();
    await pressButton('Set target');

    await submitTarget('১৪০০');

    expect(dashboardApi.savedTargets).toEqual([
      {
        lineId: TEST_LINES.line4.id,
        shiftId: TEST_SHIFTS.day.id,
        date: '2026-07-13',
        pieces: 1400,
      },
    ]);
    expect(screen.getByText('/ 1,400')).toBeOnTheScreen();
  });

  it('asks for the line when several are shown', async () => {
    const { dashboardApi } = await openDashboard();
    await pressButton('Line: Line 4');
    await pressControl('radio', 'My lines');
    await pressButton('Set target');

    await pressControl('radio', 'Line 2');
    await submitTarget('900');

    expect(dashboardApi.savedTargets).toMatchObject([{ lineId: TEST_LINES.line2.id, pieces: 900 }]);
  });

  it('refuses anything but a whole number within the limit', async () => {
    const { dashboardApi } = await openDashboard();
    await pressButton('Set target');

    for (const text of ['', '0', '1.400', '8901234567890']) await submitTarget(text);

    expect(screen.getByText('Enter a whole number from 1 to 1,000,000.')).toBeOnTheScreen();
    expect(dashboardApi.savedTargets).toEqual([]);
  });

  it('keeps the typed number when the save fails', async () => {
    const { dashboardApi } = await openDashboard();
    await pressButton('Set target');
    dashboardApi.error = new UnreachableError();

    await submitTarget('1400');

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('1400')).toBeOnTheScreen();
  });

  it('replaces the target with a number from the keypad', async () => {
    await openDashboard();
    await pressButton('Set target');
    await submitTarget('1400');

    for (const name of ['Change target', '9', '00', 'Save target']) await pressButton(name);

    expect(screen.getByText('/ 900')).toBeOnTheScreen();
  });

  it('removes a target', async () => {
    await openDashboard();
    await pressButton('Set target');
    await submitTarget('1400');

    await pressButton('Change target');
    await pressButton('Remove target');

    expect(screen.getByText('No target for this shift')).toBeOnTheScreen();
  });

  it('gives a manager no control to set one', async () => {
    await openDashboard({ user: TEST_USERS.manager });

    expect(screen.getByText(/supervisor can set one/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Set target' })).toBeNull();
  });
});
