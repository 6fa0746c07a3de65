import type { StateCreator, StoreApi } from 'zustand';

const zustand = jest.requireActual<typeof import('zustand')>('zustand');
const stores: StoreApi<unknown>[] = [];

function createAndRemember(initialise: StateCreator<unknown>) {
  const store = zustand.create(initialise);
  stores.push(store);
  return store;
}

export const { createStore, useStore } = zustand;

export const create = (initialise?: StateCreator<unknown>) =>
  initialise ? createAndRemember(initialise) : createAndRemember;

/** Puts every store back as it is when the app starts. */
export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
