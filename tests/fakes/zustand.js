// The real zustand, remembering its stores so that a restart can empty them as a new process would.
const zustand = jest.requireActual('zustand');

export const { createStore, useStore } = zustand;

const stores = [];

export function create(initialize) {
  const store = zustand.create(initialize);
  stores.push({ store, initialize });
  return store;
}

export const resetStores = () =>
  stores.forEach(({ store, initialize }) => store.setState(initialize(), true));
