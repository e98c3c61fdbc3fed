import { useState, type ReactElement, type ReactNode } from "react";
import { Platform, TextInput, View, type TextInputProps } from "react-native";

import { mergeClasses } from "~/theme/mergeClasses";
import { useTheme } from "~/theme/ThemeProvider";

import { Text } from "./Text";

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string | null;
  hint?: string;
  /** A control or unit at the end of the field. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  value,
  onChangeText,
  error,
  hint,
  trailing,
  className,
  ...props
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  // Inside a sheet, `value` arrives through the portal one render late, and the native input would
  // revert the keystroke in between. The typed text is therefore kept here until `value` changes.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  return (
    <View className={mergeClasses("gap-1.5", className)}>
      <Text variant="label" className="text-secondary">
        {label}
      </Text>
      <View
        className={mergeClasses(
          "flex-row items-center rounded-md border border-border-strong bg-surface-raised",
          isFocused && "border-primary",
          error && "border-danger",
        )}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textTertiary}
          // Android fills a selection with this color as it is, which would hide the selected text.
          selectionColor={Platform.OS === "android" ? `${colors.primary}55` : colors.primary}
          selectionHandleColor={colors.primary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          textAlignVertical={props.multiline ? "top" : "center"}
          className={mergeClasses(
            "min-h-12 min-w-0 flex-1 px-4 py-3 font-body text-[15px] text-foreground outline-none",
            props.multiline && "min-h-24",
          )}
          {...props}
          value={text}
          onChangeText={(newText) => {
            setText(newText);
            onChangeText(newText);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="caption" className="text-danger">
          {error}
        </Text>
      ) : null}
      {!error && hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
