import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useStore } from 'zustand';
import { useRepositories, useServices } from '../../contexts/ServicesContext';
import { useSetToast } from '../../contexts/ToastContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useForegroundChange } from '../../hooks/useForegroundChange';
import { createRecorderController } from './controller/createRecorderController';
import { createNoticeToast } from './noticeToasts';

/** The other states are announced by the card, dialog or toast that they show. */
const STATE_ANNOUNCEMENTS = {
  countdown: 'Countdown started',
  recording: 'Recording',
};

/** Connects a controller to the app. Per-second values are left to the components that show them. */
export function useRecorder() {
  const services = useServices();
  const { pendingRepository } = useRepositories();
  const setToast = useSetToast();
  const [controller] = useState(() =>
    createRecorderController({
      services,
      pendingRepository,
      onNotice: (notice) => setToast(createNoticeToast(notice)),
    }),
  );
  const state = useStore(controller.store, ({ session }) => session.state);
  const { cameraStatus } = useStore(controller.cameraStore);

  useForegroundChange(controller.setForeground);

  // The Recorder is the root screen, so back leaves the app and usePreventRemove never sees it.
  useFocusEffect(
    useCallback(() => {
      const subscription = services.addBackListener(controller.pressBack);
      return () => subscription.remove();
    }, [controller, services]),
  );

  useAnnouncement(STATE_ANNOUNCEMENTS[state]);

  return { controller, state, cameraStatus };
}
