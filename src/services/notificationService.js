/** @typedef {import('./schema').components['schemas']} Schemas */

export default function createNotificationService(client) {
  return {
    /** @param {Schemas['DeviceRegistration']} device */
    registerDevice: (device) => client.post('/devices', device),
    /** @returns {Promise<Schemas['NotificationList']>} */
    listNotifications: () => client.get('/notifications'),
    acknowledgeNotifications: (ids) => client.post('/notifications/acknowledge', { ids }),
  };
}
