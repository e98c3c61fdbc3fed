import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

/**
 * While `isActive`, the back gesture and Android's back button call `onBack` instead of leaving.
 * Returns a function that runs a navigation without that interception.
 */
export function useBackInterceptor(
  isActive: boolean,
  onBack: () => void,
): (navigate: () => void) => void {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  usePreventRemove(isActive, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else onBack();
  });

  return (navigate) => {
    isLeavingRef.current = true;
    navigate();
  };
}
