/** The service worker keeps them. A page served over plain HTTP has neither it nor its caches. */
export async function clearPictures() {
  if (isSecureContext) await caches.delete('pictures');
}
