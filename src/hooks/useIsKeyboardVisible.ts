import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

/** Changes on the same events as the padding of a KeyboardAvoidingView. */
export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timing = Platform.OS === "ios" ? "Will" : "Did";
    const subscriptions = [
      Keyboard.addListener(`keyboard${timing}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`keyboard${timing}Hide`, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}
