import { renderRouter } from "expo-router/testing-library";

// That import installs a partial mock of Reanimated, whose own implementation runs under Jest.
jest.dontMock("react-native-reanimated");

export { renderRouter };
