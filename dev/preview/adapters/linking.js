import { showInfoToast } from '../../../src/utils/feedback';

/** A browser has no dialler, maps app or app settings, so a toast says what the phone would open. */
export default {
  openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  openDialler: async (phone) => showInfoToast(`Preview: the dialler opens with ${phone}`),
  openDirections: async ({ lat, lng }) => showInfoToast(`Preview: the maps app opens at ${lat}, ${lng}`),
  openSettings: async () => showInfoToast('Preview: the settings app opens'),
};
