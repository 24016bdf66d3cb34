import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { enterPhase, find, pass, press } from '../support/launch';
import { pictures } from '../support/looking';
import { holds, openCamera, settled, shoot, startRecording } from '../support/shooting';

test('flash, zoom, focus, the grid and the torch reach the camera', async () => {
  const { camera } = await openCamera();
  await press('Zoom');
  await press('Flash');
  await act(() =>
    fireGestureHandler(getByGestureTestId('zoom'), [{ scale: 1 }, { scale: 1 }, { scale: 1.5 }]),
  );
  await act(() => fireGestureHandler(getByGestureTestId('focus'), Array(3).fill({ x: 30, y: 40 })));
  await shoot();
  expect(camera.running).toMatchObject([{ flash: 'on', zoom: 3, focus: { x: 30, y: 40 } }]);

  await press('Grid and timer');
  await press('Grid');
  await press('Done');
  await screen.findByTestId('camera-grid');

  await startRecording();
  await press('Flash');
  await waitFor(() => expect(camera.running).toMatchObject([{ torch: true, zoom: 3 }]));
  await press('Stop recording');
  await settled();
});

test('the self-timer counts down, and leaving the app cancels it', async () => {
  const { ports, project } = await openCamera();
  await press('Grid and timer');
  await press('3 s');
  await press('Done');
  await press('Take photo');
  await find('Cancel timer');
  await enterPhase(ports, 'background');
  await enterPhase(ports, 'active');
  const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  await fireEvent.press(shutter);
  await pass(2000);
  expect(screen.getByRole('timer')).toHaveTextContent('1');
  await pass(1000);
  jest.useRealTimers();
  await settled();
  await holds(ports, project, 1);
});

test("a locked project offers only this visit's shots", async () => {
  const { ports } = await openCamera({ photos: 1, locked: true });
  expect(await settled()).toBeDisabled();
  await shoot();
  await press('Last capture');
  await press('Delete');
  await press('Delete');
  await screen.findByRole('button', { name: 'Last capture', disabled: true });

  await press('Take photo');
  await waitFor(() => expect(pictures()).toHaveLength(1));
  await enterPhase(ports, 'inactive');
  expect(pictures()).toHaveLength(0);
  await enterPhase(ports, 'background', 'active');
  expect(await settled()).toBeDisabled();
  expect(pictures()).toHaveLength(0);
  expect(ports.deviceLock.prompts).toBe(0);
});

test('"Shoot again" turns the earlier photo with the phone, until it is hidden or its project locks', async () => {
  const { ports } = await openCamera({ photos: 1, locked: true });
  await press('Close camera');
  await press(/^Receipts, /);
  await press(/^Photo, /);
  await press('Shoot again');
  await find('Earlier photo');
  const { width, height } = StyleSheet.flatten((await screen.findByTestId('media-shown')).props.style);
  await act(() => ports.camera.running[0].onOrientation(90));
  expect(screen.getByTestId('media-shown')).toHaveStyle({ width: height, height: width });

  // Android reports its permission prompt as the background.
  jest.spyOn(ports.camera, 'requestAccess').mockImplementationOnce(async () => {
    ports.lifecycle.enter('background', 'active');
    return true;
  });
  await press('Video');
  await press('Earlier photo');
  expect(screen.queryByTestId('media-shown')).toBeNull();
  await press('Earlier photo');
  await enterPhase(ports, 'background', 'active');
  await screen.findByTestId('camera-preview');
  expect(pictures()).toHaveLength(0);
});
