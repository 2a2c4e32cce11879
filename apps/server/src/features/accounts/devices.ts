import Bowser from 'bowser';

/** A User-Agent header in words that its owner would recognise. The phone apps send their system's own. */
export function describeDevice(userAgent: string) {
  if (userAgent.includes('CFNetwork/')) return { device: 'The app on iPhone or iPad', isHandheld: true };
  if (userAgent.startsWith('okhttp/')) return { device: 'The app on Android', isHandheld: true };

  const { browser, os, platform } = Bowser.parse(userAgent || 'none');
  return {
    device: browser.name && os.name ? `${browser.name} on ${os.name}` : 'Another program',
    isHandheld: platform.type === 'mobile' || platform.type === 'tablet',
  };
}
