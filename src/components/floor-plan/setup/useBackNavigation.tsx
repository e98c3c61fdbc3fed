import { useState, type ReactElement } from "react";

import { goBack } from "~/components/navigation/goBack";
import { useBackInterceptor } from "~/hooks/plan/useBackInterceptor";

import { DiscardSheet } from "./DiscardSheet";

interface BackNavigationOptions {
  /** Says what going back would lose, or is null if it loses nothing. */
  discardMessage: string | null;
  /** Returns to an earlier step on the same screen. Without it, going back leaves the screen. */
  onPreviousStep?: () => void;
}

interface BackNavigation {
  /** For the header's back button. The system's back gesture and button do the same. */
  requestBack: () => void;
  /** Runs a navigation without asking. */
  leave: (navigate: () => void) => void;
  discardSheet: ReactElement;
}

export function useBackNavigation({
  discardMessage,
  onPreviousStep,
}: BackNavigationOptions): BackNavigation {
  const [isConfirming, setIsConfirming] = useState(false);
  const [sheetMessage, setSheetMessage] = useState("");
  const leave = useBackInterceptor(
    discardMessage !== null || onPreviousStep !== undefined,
    requestBack,
  );

  function performBack(): void {
    if (onPreviousStep) onPreviousStep();
    else leave(goBack);
  }

  function requestBack(): void {
    if (discardMessage === null) return performBack();
    // The sheet keeps its text while it fades out.
    setSheetMessage(discardMessage);
    setIsConfirming(true);
  }

  return {
    requestBack,
    leave,
    discardSheet: (
      <DiscardSheet
        isOpen={isConfirming}
        message={sheetMessage}
        onDiscard={performBack}
        onClose={() => setIsConfirming(false)}
      />
    ),
  };
}
