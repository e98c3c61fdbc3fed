import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";

// This comes before the app, so that the app loads the real Reanimated.
import { renderRouter } from "./renderRouter";

import { AppProviders } from "~/AppProviders";
import { queryClient } from "~/hooks/queryClient";

beforeEach(() => queryClient.clear());

/** Advances the fake clock, and lets the promises and renders that this triggers finish. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function waitForStartup() {
  await waitFor(() => expect(queryClient.getQueryData(["startup"])).toBe(true));
  await advanceTime(10);
}

function createWrapper(services) {
  return function Wrapper({ children }) {
    return <AppProviders services={services}>{children}</AppProviders>;
  };
}

/** Renders the whole app at `url`, under fake timers. */
export async function renderApp(services, url = "/") {
  const result = renderRouter("./src/app", { initialUrl: url, wrapper: createWrapper(services) });
  await waitForStartup();
  return result;
}

/** Renders one component inside the app's providers, under fake timers and without a router. */
export async function renderComponent(services, element) {
  jest.useFakeTimers();
  const result = render(element, { wrapper: createWrapper(services) });
  await waitForStartup();
  return result;
}

/** Waits for the control with this accessible name, presses it, and lets its effects run. */
export async function press(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(10);
}
