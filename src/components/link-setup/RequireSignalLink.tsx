import { useEffect, useState, type ReactNode } from "react";

import { useSettings } from "~/hooks/useSettings";

import { LinkSetupScreen } from "./LinkSetupScreen";

/** Long enough to see the indicator turn green. */
const CONFIRMATION_DURATION_MS = 1500;

/** Shows Link setup in place of `children` until this install has received its first sample. */
export function RequireSignalLink({ children }: { children: ReactNode }): ReactNode {
  const { hasReceivedSample } = useSettings();
  const [isSetupDone, setIsSetupDone] = useState(hasReceivedSample);

  useEffect(() => {
    if (isSetupDone || !hasReceivedSample) return;
    const timer = setTimeout(() => setIsSetupDone(true), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hasReceivedSample, isSetupDone]);

  return isSetupDone ? children : <LinkSetupScreen onContinue={() => setIsSetupDone(true)} />;
}
