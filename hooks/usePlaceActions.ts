import { Platform } from 'react-native';

import { useToast } from '@/contexts/ToastContext';
import { directionsAddresses, telephoneAddress, type TravelMode } from '@/rules/places/links';
import { openWebPage } from '@/services/browser';
import { handOver } from '@/services/handOver';
import { copyText } from '@/services/share';
import type { Coordinates } from '@/types/place';

import { useAttempt } from './useAttempt';

interface PlaceActions {
  call: (phone: string) => void;
  visit: (website: string) => void;
  navigate: (to: Coordinates, mode: TravelMode) => void;
  copy: (text: string) => void;
}

export function usePlaceActions(): PlaceActions {
  const attempt = useAttempt();
  const showToast = useToast();
  return {
    call: (phone) =>
      attempt(
        handOver([telephoneAddress(phone)], 'This device cannot call', `The number is ${phone}.`)
      ),
    visit: (website) => attempt(openWebPage(website)),
    navigate: (to, mode) =>
      attempt(
        handOver(
          directionsAddresses(to, mode, Platform.OS),
          'No maps app opened',
          'Install one, or copy the address.'
        )
      ),
    copy: (text) => attempt(copyText(text).then(() => showToast({ text: 'Copied' }))),
  };
}
