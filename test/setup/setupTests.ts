import fc from "fast-check";

fc.configureGlobal({ seed: 20270111 });

// Jest has no GL context, so a fiber canvas renders nothing.
jest.mock("@react-three/fiber", () => ({
  ...jest.requireActual("@react-three/fiber"),
  Canvas: () => null,
}));
jest.mock("react-native-safe-area-context", () => ({
  ...jest.requireActual("react-native-safe-area-context/jest/mock").default,
}));

// Module-level stores would carry state from one test to the next, so each starts from its initial state.
const mockStores = new Set();
jest.mock("zustand", () => {
  const zustand = jest.requireActual("zustand");
  function create(initializer) {
    if (initializer === undefined) return create;
    const store = zustand.create(initializer);
    mockStores.add(store);
    return store;
  }
  return { ...zustand, create };
});

beforeEach(() => mockStores.forEach((store) => store.setState(store.getInitialState(), true)));
