import { act, screen, waitFor } from '@testing-library/react-native';
import { enterPhase, find, launch, press, type } from '../support/launch';
import { mediaFiles } from '../support/looking';
import { holds, openCamera, rowsOf, settled, shoot, startRecording, tampering } from '../support/shooting';
import { hold } from '../support/slowing';

describe('acceptance', () => {
  test('Photo stays out of the gallery', async () => {
    const { ports, project } = await openCamera();
    await press('Take photo');
    await screen.findByText('Saved to Receipts');
    await press('Close camera');
    await find(/^Receipts, 1 item/);
    const [{ id, thumbPath }] = await rowsOf(ports, project);
    expect(mediaFiles(ports)).toEqual([`media/${project.id}/${id}.jpg`, thumbPath]);
  });

  test('Portrait orientation', async () => {
    const { ports, project, camera } = await openCamera();
    await shoot();
    await press('Last capture');
    const viewed = JSON.stringify((await screen.findByTestId('media-shown')).props.source);
    await press('Close');
    await find('Take photo');
    await waitFor(() => expect(camera.running).toHaveLength(1));
    await act(() => camera.running[0].onOrientation(90));
    await shoot();
    const [upright, turned] = await rowsOf(ports, project);
    expect(viewed).toContain(upright.filePath);
    expect(upright.height).toBeGreaterThan(upright.width);
    expect([upright.orientation, turned.orientation]).toEqual([0, 90]);
  });

  test('Video capture', async () => {
    let time = Date.now();
    const { ports, project } = await openCamera({
      prepare: ({ ports }) => (ports.now = () => new Date(time)),
    });
    await startRecording();
    time += 5000;
    await screen.findByText('0:05');
    expect(screen.queryByRole('button', { name: 'Project: Receipts' })).toBeNull();
    await press('Stop recording');
    await settled();
    expect(await find('4K')).toHaveProp('accessibilityHint', 'Locked. Opens Upgrade.');
    expect(await rowsOf(ports, project)).toMatchObject([
      { kind: 'video', durationSec: expect.closeTo(5), resolution: '1080p' },
    ]);
  });

  test('Camera denied', async () => {
    const { ports, camera } = await openCamera({
      prepare: ({ ports }) => (ports.camera.access.camera = false),
    });
    await screen.findByText(/needs the camera/);
    await press('Open Settings');
    expect(camera.settingsOpened).toBe(1);
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();

    camera.access.camera = true;
    await enterPhase(ports, 'background', 'active');
    await screen.findByRole('button', { name: 'Take photo', disabled: false });
  });
});

describe('choosing the project', () => {
  test('with none, the shutter is disabled until one is created', async () => {
    await launch();
    await press('Open camera');
    expect(await find('Take photo')).toBeDisabled();
    await press('Create a project');
    await type('Name', 'Deck');
    await press('Save');
    await press('Take photo');
    await screen.findByText('Saved to Deck');
  });

  test('"always ask" and the default mode are followed', async () => {
    const prepare = ({ library }) => library.settings.update({ projectChoice: 'ask', defaultMode: 'video' });
    const { ports, other } = await openCamera({ prepare });
    await press(/^Other/);
    await press('Start recording');
    await press('Stop recording');
    await holds(ports, other, 1);
  });

  test('on a slow disk, each shot lands where it was aimed, after a switch, the background and closing', async () => {
    const { ports, project, other } = await openCamera();
    const release = hold(ports.files, 'write');
    for (let shot = 0; shot < 3; shot++) await press('Take photo');
    await press('Project: Receipts');
    await press(/^Other/);
    await press('Take photo');
    await enterPhase(ports, 'background');
    await enterPhase(ports, 'active');
    await press('Take photo');
    await press('Close camera');
    await release();
    await holds(ports, project, 3);
    await holds(ports, other, 2);
    await press('Open camera');
    await find('Project: Other');
  });
});

test('shots that are stored in reverse keep the order of their presses', async () => {
  const held = [];
  const { ports, project } = await openCamera({
    prepare: tampering((session) => ({
      takePhoto: (request) =>
        new Promise((finish) => held.push({ request, finish })).then(() => session.takePhoto(request)),
    })),
  });
  for (let shot = 0; shot < 5; shot++) await press('Take photo');
  for (const [stored, { finish }] of held.toReversed().entries()) {
    await act(async () => finish());
    await holds(ports, project, stored + 1);
  }
  expect((await rowsOf(ports, project)).map(({ thumbPath }) => thumbPath)).toEqual(
    held.map(({ request }) => request.thumbPath),
  );
});
