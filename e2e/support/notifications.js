/** Acts as a user who has turned the app's notifications off in the phone's settings, and restarts the app. */
async function denyNotifications(phone) {
  await phone.page.evaluate(() => localStorage.setItem('preview/notificationPermission', 'denied'));
  await phone.launch();
}

/** The preview's banner for a shown notification. */
function getNotification(phone, title) {
  return phone.getButton(`Notification: ${title}`);
}

module.exports = { denyNotifications, getNotification };
