import CameraOff from 'lucide-react-native/icons/camera-off';
import type { CameraProblem } from '../../ports/Camera';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

const EXPLANATIONS: Record<CameraProblem, { title: string; message: string }> = {
  denied: {
    title: 'Camera access is off',
    message:
      'Photo Organizer needs the camera to shoot into your projects. What you shoot stays inside this app.',
  },
  missing: { title: 'No camera found', message: 'Connect a camera, then try again.' },
  busy: { title: 'The camera is in use', message: 'Close the other app that is using it, then try again.' },
  failed: {
    title: 'The camera stopped',
    message: 'Everything that you shot is safe. Try starting it again.',
  },
};

export function CameraTrouble({ problem }: { problem: CameraProblem }) {
  const { capture, dialogs, notices, ports } = useStores();
  const denied = problem === 'denied';

  async function openSettings() {
    if (await ports.camera.openSettings()) return;
    dialogs.report('Allow the camera', [
      "Open this site's settings from the icon beside the address, allow the camera, then choose Try again.",
    ]);
  }

  return (
    <EmptyState glyph={CameraOff} {...EXPLANATIONS[problem]}>
      {denied && <Button label="Open Settings" onPress={() => notices.watch(openSettings())} />}
      <Button kind={denied ? 'plain' : 'main'} label="Try again" onPress={() => capture.viewfinder.retry()} />
    </EmptyState>
  );
}
