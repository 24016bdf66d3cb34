import { useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';

/**
 * During a call iOS freezes a camera that wants the microphone, but runs a silent one. That one never
 * hears of the call's end, so the microphone is tried again whenever a restart costs no recording.
 */
export function useMicrophone() {
  const [isBusy, setBusy] = useState(false);
  const isRecording = useRef(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && !isRecording.current) setBusy(false);
    });
    return () => subscription.remove();
  }, []);

  const listeners = useMemo(
    () => ({
      onMicrophoneBusy: () => setBusy(true),
      onSilentClip: (over: Promise<unknown>) => {
        isRecording.current = true;
        void over.then(() => {
          isRecording.current = false;
          setBusy(false);
        });
      },
    }),
    [],
  );
  return { isBusy, listeners };
}
