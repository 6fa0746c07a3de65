import { changeUserData } from './userData';

export function toggleFavourite(poseId: string): Promise<void> {
  return changeUserData((data) => {
    const others = data.favourites.filter((favourite) => favourite.poseId !== poseId);
    const wasFavourite = others.length < data.favourites.length;
    const added = { poseId, addedAt: new Date().toISOString() };
    return { ...data, favourites: wasFavourite ? others : [...others, added] };
  });
}

export function clearFavourites(): Promise<void> {
  return changeUserData((data) => (data.favourites.length ? { ...data, favourites: [] } : data));
}
