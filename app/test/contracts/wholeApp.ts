import { describeOn, PHONES, strayFiles } from './subjects';
import { screen, waitFor } from '@testing-library/react-native';
import path from 'node:path';
import { filesUnder } from '../standIns/nodeFiles';
import { standInServices } from '../standIns/services';
import { launch, press, quit } from '../support/launch';
import { originals } from '../support/looking';
import { addProject } from '../support/seed';

describeOn(PHONES, 'The whole app', (device) => {
  const pictureFiles = () => filesUnder(device.root).filter((file) => /\.(jpg|mov|mp4)$/.test(file));

  test('shoots a photo and a video, shares them, and keeps no copy once they are deleted', async () => {
    await launch({ ports: { ...standInServices(), ...device }, seed: (app) => addProject(app, 'Site [2]') });
    await press(/^Site/);
    await press('Open camera');
    for (const name of ['Take photo', 'Video', 'Start recording', 'Stop recording']) await press(name);
    await waitFor(() => expect(originals(device)).toHaveLength(2));
    await press('Close camera');
    await waitFor(() => expect(device.cameraIsOn()).toBe(false));

    for (const name of ['Select', /^Photo, /, /^Video, /, 'Share']) await press(name);
    await waitFor(() => expect(device.received()).toHaveLength(1));
    const extensions = device.received()[0].map(({ name }) => path.extname(name));
    expect(extensions.sort()).toEqual(['.jpg', `.${device.camera.clipFormat}`]);
    expect(pictureFiles()).toHaveLength(4);

    await press('Delete');
    await screen.findByText(/^Delete 2 items/);
    await press('Delete');
    await waitFor(() => expect([...pictureFiles(), ...strayFiles()]).toEqual([]));
    await quit();
  });
});
