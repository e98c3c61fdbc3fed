import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useStore } from "zustand";

import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { useTakePhoto } from "~/hooks/capture/useTakePhoto";
import type { CaptureSession } from "~/lib/capture/captureSession";
import { useTheme } from "~/theme/ThemeProvider";

interface PhotoButtonProps {
  session: CaptureSession;
  hasCamera: boolean;
}

export function PhotoButton({ session, hasCamera }: PhotoButtonProps): ReactElement {
  const { t } = useTranslation("capture");
  const { colors } = useTheme();
  const { takePhoto, isTakingPhoto } = useTakePhoto(session);
  const photoCount = useStore(session.store, ({ content }) => content?.photos.length ?? 0);
  const canPinPhoto = useStore(
    session.store,
    ({ content, isOnOtherStorey }) => content !== null && !isOnOtherStorey,
  );

  return (
    <Touchable
      accessibilityLabel={t("takePhoto")}
      aria-valuetext={t("photo.count", { count: photoCount })}
      disabled={!hasCamera || !canPinPhoto || isTakingPhoto}
      className="mb-[3px] min-h-[50px] min-w-[54px] items-center justify-center rounded-md border border-border-strong bg-surface-raised"
      onPress={takePhoto}
    >
      {isTakingPhoto ? (
        <ActivityIndicator color={colors.text} />
      ) : (
        <Icon name="camera-outline" size={22} />
      )}
      {photoCount > 0 && (
        <View className="absolute -right-1.5 -top-1.5 min-h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1">
          <Text
            variant="label"
            className="font-display-bold tracking-normal"
            style={{ color: colors.onPrimary }}
          >
            {photoCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
