import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { FormSheet } from "~/components/ui/FormSheet";
import { TextField } from "~/components/ui/TextField";
import { useFailureMessage } from "~/hooks/speed-test/useFailureMessage";
import { useServerCheck } from "~/hooks/speed-test/useServerCheck";
import { getDefaultSpeedTestUrl, useSpeedTestUrl } from "~/hooks/speed-test/useSpeedTestUrl";
import { showToast } from "~/hooks/toast";
import { useUpdateSettings } from "~/hooks/useSettings";
import { parseServerUrl } from "~/lib/speed-test/checkServer";

interface SpeedServerSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Edits the speed-test URL. A URL is stored only after its server has passed a check. */
export function SpeedServerSheet({ isOpen, onClose }: SpeedServerSheetProps): ReactElement {
  const { t } = useTranslation("speedTest");
  const currentUrl = useSpeedTestUrl() ?? "";
  const defaultUrl = getDefaultSpeedTestUrl();
  const updateSettings = useUpdateSettings();
  const { isChecking, error, startCheck, resetCheck } = useServerCheck();
  const checkMessage = useFailureMessage(error);
  const [editedText, setEditedText] = useState<string | null>(null);
  const [isMalformed, setIsMalformed] = useState(false);
  const text = editedText ?? currentUrl;

  function changeText(newText: string | null): void {
    setEditedText(newText);
    setIsMalformed(false);
    resetCheck();
  }

  function closeSheet(): void {
    changeText(null);
    onClose();
  }

  function saveUrl(url: string): void {
    // Null keeps following the build's URL when an update changes it.
    updateSettings({ speedTestUrl: url === defaultUrl ? null : url });
    showToast({ tone: "success", message: t("server.saved") });
    closeSheet();
  }

  function submitText(): void {
    const url = parseServerUrl(text);
    if (url === null) setIsMalformed(true);
    else if (!isChecking) startCheck(url, () => saveUrl(url));
  }

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={closeSheet}
      hasUnsavedChanges={text !== currentUrl && text.trim() !== ""}
      overline={t("overline")}
      title={t("server.title")}
      footer={<Button label={t("server.submit")} isBusy={isChecking} onPress={submitText} />}
    >
      <TextField
        label={t("server.label")}
        value={text}
        placeholder={t("server.placeholder")}
        hint={t("server.hint")}
        error={isMalformed ? t("server.malformed") : checkMessage}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      {defaultUrl !== null && currentUrl !== defaultUrl && (
        <Button
          variant="secondary"
          size="compact"
          icon="restore"
          label={t("server.useDefault")}
          onPress={() => saveUrl(defaultUrl)}
        />
      )}
    </FormSheet>
  );
}
