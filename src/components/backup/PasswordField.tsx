import { useState, type ComponentProps, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "~/components/ui/IconButton";
import { TextField } from "~/components/ui/TextField";

export function PasswordField(props: ComponentProps<typeof TextField>): ReactElement {
  const { t } = useTranslation("backup");
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? "eye-off-outline" : "eye-outline"}
          accessibilityLabel={t(isRevealed ? "password.hide" : "password.show")}
          className="mr-1 border-0 bg-transparent"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
