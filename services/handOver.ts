import { Linking } from 'react-native';

import { FriendlyError } from '@/utils/errors';

/** Opens the first address that some app takes. `canOpenURL` would need manifest entries. */
export async function handOver(
  addresses: string[],
  title: string,
  sentence: string
): Promise<void> {
  for (const address of addresses) {
    if (
      await Linking.openURL(address).then(
        () => true,
        () => false
      )
    )
      return;
  }
  throw new FriendlyError(title, sentence);
}
