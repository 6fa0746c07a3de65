import { clearFavourites, toggleFavourite } from '@/stores/favourites';
import { useUserData } from '@/stores/userData';

import { useAttempt } from './useAttempt';

export function useFavourite(poseId: string): { isFavourite: boolean; toggle: () => void } {
  const attempt = useAttempt();
  const isFavourite = useUserData(({ data }) =>
    data.favourites.some((favourite) => favourite.poseId === poseId)
  );
  return { isFavourite, toggle: () => void attempt(toggleFavourite(poseId)) };
}

export function useFavourites(): { count: number; clear: () => void } {
  const attempt = useAttempt();
  const count = useUserData(({ data }) => data.favourites.length);
  return { count, clear: () => void attempt(clearFavourites()) };
}
