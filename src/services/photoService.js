import ApiError from './ApiError';
import { REQUEST_TIMEOUT_MS } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function buildCardPhotoUrl(photoId) {
  return `/photos/${photoId}/card`;
}

export default function createPhotoService(client) {
  return {
    /**
     * Times out after REQUEST_TIMEOUT_MS without progress. `onProgress` receives a fraction from 0 to 1.
     * @returns {Promise<Schemas['Photo']>}
     */
    async uploadPhoto(uploadPart, onProgress) {
      const body = new FormData();
      body.append('photo', uploadPart);

      const controller = new AbortController();
      const startStallTimer = () => setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      let stallTimer = startStallTimer();
      let isSettled = false;

      try {
        return await client.post('/photos', body, {
          timeout: 0,
          signal: controller.signal,
          onUploadProgress({ progress = 0 }) {
            // axios throttles these events, so the last one can follow the response.
            if (isSettled) return;
            clearTimeout(stallTimer);
            stallTimer = startStallTimer();
            onProgress(progress);
          },
        });
      } catch (error) {
        throw controller.signal.aborted ? ApiError.createTimeout() : error;
      } finally {
        isSettled = true;
        clearTimeout(stallTimer);
      }
    },
  };
}
