import { useStores } from '../../stores/useStores';
import type { Routes } from './routes';
import { useNavigator } from './useNavigator';

export function useOpenCamera(params?: Routes['Camera']): () => void {
  const { camera } = useStores().ports;
  const navigator = useNavigator();
  async function open() {
    await camera.wake?.();
    navigator.navigate('Camera', params, { pop: true });
  }
  return () => void open();
}
