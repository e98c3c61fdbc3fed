import { useEffect, useRef, useState } from "react";

import { AppState } from "react-native";

import { playHaptic } from "~/hooks/haptics";
import { getFreshSample } from "~/hooks/signal/feed";
import { useConnectionType } from "~/hooks/useConnectionType";
import { createId } from "~/lib/database/createId";
import {
  runSpeedTest,
  type SpeedMeasurement,
  type SpeedTestProgress,
} from "~/lib/speed-test/runSpeedTest";
import { toSpeedTestError, type SpeedTestError } from "~/lib/speed-test/SpeedTestError";
import { useServices } from "~/services/ServicesContext";

import { useAddSpeedResult } from "./speedResults";

export type SpeedTestState =
  | { status: "idle" }
  | { status: "running"; progress: SpeedTestProgress }
  | { status: "done"; measurement: SpeedMeasurement }
  | { status: "failed"; error: SpeedTestError };

interface SpeedTest {
  state: SpeedTestState;
  startTest: (url: string) => Promise<void>;
  cancelTest: () => void;
}

/** Runs one speed test at a time. Only a completed test is stored. */
export function useSpeedTest(): SpeedTest {
  const { crypto } = useServices();
  const isMobileData = useConnectionType() === "cellular";
  const addSpeedResult = useAddSpeedResult();
  const [state, setState] = useState<SpeedTestState>({ status: "idle" });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => {
    // The system suspends requests and timers in the background, which would distort the rates.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") controllerRef.current?.abort();
    });
    return () => {
      subscription.remove();
      controllerRef.current?.abort();
    };
  }, []);

  // A test that began on Wi-Fi must not go on over mobile data, to which the user has not agreed.
  useEffect(() => {
    if (isMobileData) controllerRef.current?.abort();
  }, [isMobileData]);

  async function startTest(url: string): Promise<void> {
    if (controllerRef.current !== null) return;
    const controller = new AbortController();
    controllerRef.current = controller;

    const ssid = isMobileData ? null : (getFreshSample()?.ssid ?? null);
    try {
      const measurement = await runSpeedTest({
        url,
        crypto,
        signal: controller.signal,
        onProgress: (progress) => setState({ status: "running", progress }),
      });
      setState({ status: "done", measurement });
      addSpeedResult({
        id: createId(),
        at: new Date().toISOString(),
        ssid,
        isMobileData,
        ...measurement,
      });
      playHaptic("success");
    } catch (error) {
      const isCancelled = controller.signal.aborted;
      setState(
        isCancelled ? { status: "idle" } : { status: "failed", error: toSpeedTestError(error) },
      );
    } finally {
      controller.abort();
      controllerRef.current = null;
    }
  }

  return { state, startTest, cancelTest: () => controllerRef.current?.abort() };
}
