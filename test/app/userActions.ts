import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Marker } from '@topstitch/domain';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TEST_STYLES } from '../sync/testCatalog';
import type { TestServices } from './createTestServices';

/** Longer than the touch guard, as the time between two deliberate taps is. */
const TAP_INTERVAL_MS = 350;
const GARMENT_SIZE = 300;

/** Lets pending work render, then runs the timers of `durationMs`. */
export async function advanceTime(durationMs = TAP_INTERVAL_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with `role` and the accessible `name`. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

/** Presses each of the buttons `names` in order. */
export async function pressButton(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

/** Types `code` and Enter into the topmost scanner input, as a hardware scanner does. */
export async function scanCode(code: string): Promise<void> {
  const [input] = screen.getAllByTestId('scanner-input', { includeHiddenElements: true }).reverse();
  fireEvent(input!, 'submitEditing', { nativeEvent: { text: code } });
  await advanceTime();
}

/** Taps the garment slightly beside the marker `label`. */
export async function tapMarker(label: string): Promise<void> {
  const { x, y } = TEST_STYLES.centimeter.markers.find(
    (marker) => marker.label === label,
  ) as Marker;
  const layout = { width: GARMENT_SIZE, height: GARMENT_SIZE };
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout } });
  await advanceTime(0);
  act(() =>
    fireGestureHandler(getByGestureTestId('garment-tap'), [
      { state: State.ACTIVE, x: x * GARMENT_SIZE + 9, y: y * GARMENT_SIZE },
    ]),
  );
  await advanceTime();
}

export async function setOffline(services: TestServices, isOffline: boolean): Promise<void> {
  services.syncApi.isOffline = isOffline;
  act(() => services.deviceEvents.emitNetworkChange(!isOffline));
  await advanceTime();
}

export async function addDefect(
  markerLabel = 'Collar',
  typeName = 'Skipped stitch',
): Promise<void> {
  await tapMarker(markerLabel);
  fireEvent.press(screen.getAllByRole('button', { name: typeName })[0]!);
  await advanceTime();
}

export async function passPiece(code: string): Promise<void> {
  await scanCode(code);
  await pressButton('Pass & Measure');
  await pressButton('Save as passed');
}

export async function alterPiece(code: string): Promise<void> {
  await scanCode(code);
  await pressButton('Alter');
  await addDefect();
  await pressButton(/^Save and send to repair/);
}

export async function rejectPiece(code: string): Promise<void> {
  await scanCode(code);
  await pressButton('Reject');
  await addDefect();
  await pressButton(/^Continue to reject/);
  await pressButton('Take a photo');
  await pressButton('Save');
}
