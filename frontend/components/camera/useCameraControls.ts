import type { CameraView, CameraViewProps } from 'expo-camera';
import { impactAsync, selectionAsync } from 'expo-haptics';
import { useFocusEffect } from 'expo-router';
import { type RefObject, useCallback, useState } from 'react';
import { Platform } from 'react-native';
import { convertToCameraZoom, findUltraWideLens, MACRO_MAGNIFICATION, MIN_MAGNIFICATION } from './cameraZoom';

export interface CameraControls {
  status: 'starting' | 'ready' | 'unavailable';
  cameraProps: CameraViewProps;
  magnification: number;
  setMagnification: (magnification: number) => void;
  isMacroOn: boolean;
  macroHint: string;
  toggleMacro: () => void;
  isTorchOn: boolean;
  toggleTorch: () => void;
  capturePhoto: () => Promise<string[]>;
}

/** Holds the state of the `CameraView` that `cameraRef` points to. */
export function useCameraControls(cameraRef: RefObject<CameraView | null>): CameraControls {
  const [status, setStatus] = useState<CameraControls['status']>('starting');
  const [magnification, setMagnification] = useState(MIN_MAGNIFICATION);
  const [isMacroOn, setIsMacroOn] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [ultraWideLens, setUltraWideLens] = useState<string>();

  // The preview is unmounted while another screen has the focus, and starts anew afterwards.
  useFocusEffect(
    useCallback(() => {
      return () => {
        setStatus('starting');
        setIsTorchOn(false);
      };
    }, []),
  );

  async function handleCameraReady(): Promise<void> {
    setStatus((currentStatus) => (currentStatus === 'unavailable' ? currentStatus : 'ready'));
    if (Platform.OS !== 'ios') return;
    setUltraWideLens(findUltraWideLens((await cameraRef.current?.getAvailableLensesAsync()) ?? []));
  }

  return {
    status,
    magnification,
    setMagnification,
    isMacroOn,
    isTorchOn,
    macroHint: ultraWideLens ? 'Move in close until it looks sharp' : 'Hold the phone 10–15 cm (4–6 in) away',
    cameraProps: {
      zoom: convertToCameraZoom(magnification, Platform.OS),
      enableTorch: isTorchOn,
      selectedLens: isMacroOn ? ultraWideLens : undefined,
      onCameraReady: handleCameraReady,
      onMountError: () => setStatus('unavailable'),
    },

    toggleMacro() {
      void selectionAsync();
      setIsMacroOn(!isMacroOn);
      setMagnification(isMacroOn ? MIN_MAGNIFICATION : MACRO_MAGNIFICATION);
      // iOS turns the torch off when it switches lenses.
      if (ultraWideLens) setIsTorchOn(false);
    },

    toggleTorch() {
      void selectionAsync();
      setIsTorchOn(!isTorchOn);
    },

    async capturePhoto() {
      void impactAsync();
      const picture = await cameraRef.current?.takePictureAsync();
      return picture ? [picture.uri] : [];
    },
  };
}
