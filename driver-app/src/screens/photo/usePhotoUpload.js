import { useState } from 'react';

import { useApiMutation } from '../../hooks/useApiMutation';
import { useDevice } from '../../hooks/useDevice';

async function buildFormData(photos, { application, photoIds }) {
  const formData = new FormData();
  if (application) {
    formData.append('application', JSON.stringify(application));
  }
  for (const [kind, photoId] of Object.entries(photoIds)) {
    if (photoId) {
      await photos.appendToFormData(formData, kind, photoId);
    }
  }
  return formData;
}

/**
 * `useApiMutation` for a multipart call, with its `progress` from 0 to 1.
 * `mutate({ application, photoIds })` runs `request(api, formData, onProgress)`.
 */
export function usePhotoUpload({ request, ...options }) {
  const { display, photos } = useDevice();
  const [progress, setProgress] = useState(0);

  async function uploadParts(api, parts) {
    setProgress(0);
    // A slow upload outlasts the screen timeout, and the OS then suspends the app.
    const allowSleep = display.keepAwake();
    try {
      return await request(api, await buildFormData(photos, parts), setProgress);
    } finally {
      allowSleep();
    }
  }

  return { ...useApiMutation({ request: uploadParts, ...options }), progress };
}
