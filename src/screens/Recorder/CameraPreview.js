import { useLayoutEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';

export function CameraPreview({ controller, facing, quality, isMuted, isTorchOn }) {
  const { camera } = useServices();
  const { setCamera, setCameraStatus } = controller;

  // Mounting, `facing` and `quality` each rebind the camera. A layout effect runs before the ready event.
  useLayoutEffect(() => {
    setCameraStatus('starting');
  }, [setCameraStatus, facing, quality]);

  return (
    <camera.Preview
      ref={setCamera}
      facing={facing}
      quality={quality}
      isMuted={isMuted}
      isTorchOn={isTorchOn}
      onReady={() => setCameraStatus('ready')}
      onError={() => setCameraStatus('unavailable')}
    />
  );
}
