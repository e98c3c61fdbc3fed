import { Portal } from "@gorhom/portal";
import { useEffect, useId, useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { FADE_DURATION_MS } from "~/theme/motion";

import { SheetPanel, type SheetProps } from "./SheetPanel";

/**
 * A bottom sheet, or a centered dialog on a wide window. It renders through a portal and not in a
 * native modal, because iOS refuses to present a second modal or a picker during a dismissal.
 * Its children are mounted only while it is visible, and see only the root providers' context.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen } = props;
  const sheetId = useId();
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  // A keyboard that is already open would cover the sheet: KeyboardAvoidingView reacts only to
  // changes. This runs before the portal mounts the panel, so a field's `autoFocus` still works.
  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  if (!isMounted) return null;
  return (
    <Portal>
      <SheetPanel key={sheetId} {...props} />
    </Portal>
  );
}
