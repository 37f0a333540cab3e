import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_MAGNIFICATION, MIN_MAGNIFICATION } from './cameraZoom';
import { FrameBrackets } from './FrameBrackets';
import type { CameraControls } from './useCameraControls';
import { ZoomControls } from './ZoomControls';

/** The overlay of the live preview: the frame, pinch to zoom, and the zoom and macro controls. */
export function Viewfinder({ controls }: { controls: CameraControls }): ReactElement {
  const { magnification, setMagnification } = controls;
  const startMagnification = useSharedValue(magnification);
  const pinchGesture = Gesture.Pinch()
    .onStart(() => startMagnification.set(magnification))
    .onUpdate(({ scale }) => {
      scheduleOnRN(
        setMagnification,
        clamp(startMagnification.get() * scale, MIN_MAGNIFICATION, MAX_MAGNIFICATION),
      );
    });

  return (
    <>
      <GestureDetector gesture={pinchGesture}>
        <View collapsable={false} className="flex-1">
          <FrameBrackets />
        </View>
      </GestureDetector>
      <ZoomControls controls={controls} />
    </>
  );
}
