import { openBrowserAsync } from 'expo-web-browser';

import { FriendlyError } from '@/utils/errors';
import { isWebAddress } from '@/utils/webAddress';

/** Opens an http(s) page in the in-app browser, and refuses any other address. */
export async function openWebPage(address: string): Promise<void> {
  if (!isWebAddress(address)) {
    throw new FriendlyError('Page not opened', 'Its address is not a web address.');
  }
  await openBrowserAsync(address).catch(() => {
    throw new FriendlyError('Page not opened', 'No browser on this device could open it.');
  });
}
