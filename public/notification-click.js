// Imported by the service worker. src/services/notifier.web.ts receives the message.

async function openNotificationLink(linkPath) {
  const [client] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!client) return self.clients.openWindow(linkPath);
  client.postMessage({ notificationLinkPath: linkPath });
  return client.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openNotificationLink(event.notification.data.linkPath));
});
