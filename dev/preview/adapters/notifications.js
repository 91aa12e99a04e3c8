import './notifications.css';

// Set this key to "denied" to see the app without the permission.
const PERMISSION_KEY = 'preview/notificationPermission';

const bannerByTag = new Map();
const tapListeners = new Set();

const getPermission = async () => localStorage.getItem(PERMISSION_KEY) ?? 'undetermined';

function removeBanner(tag) {
  bannerByTag.get(tag)?.remove();
  bannerByTag.delete(tag);
}

function createButton(label, text, onclick) {
  return Object.assign(document.createElement('button'), { ariaLabel: label, textContent: text, onclick });
}

/** A banner above the app stands in for the phone's notification tray. The permission prompt is always accepted. */
export default {
  getPermission,
  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return getPermission();
  },
  async show({ tag, title, body, data }) {
    const handleTap = () => {
      removeBanner(tag);
      tapListeners.forEach((listener) => listener(data));
    };
    const banner = Object.assign(document.createElement('div'), { className: 'notification' });
    banner.append(
      createButton(`Notification: ${title}`, `${title}\n${body}`, handleTap),
      createButton('Dismiss notification', '×', () => removeBanner(tag)),
    );
    removeBanner(tag);
    bannerByTag.set(tag, banner);
    document.body.prepend(banner);
  },
  dismiss: async (tag) => removeBanner(tag),
  dismissAll: async () => [...bannerByTag.keys()].forEach(removeBanner),
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
