import type { ColorName } from "~/theme/colors";

export type Tone = "neutral" | "primary" | "success" | "warning" | "danger" | "pro";

export const TONE_STYLES: Record<
  Tone,
  { color: ColorName; textClass: string; borderClass: string }
> = {
  neutral: {
    color: "textSecondary",
    textClass: "text-secondary",
    borderClass: "border-border-strong",
  },
  primary: { color: "primary", textClass: "text-primary-strong", borderClass: "border-primary" },
  success: { color: "success", textClass: "text-success", borderClass: "border-success" },
  warning: { color: "warning", textClass: "text-warning", borderClass: "border-warning" },
  danger: { color: "danger", textClass: "text-danger", borderClass: "border-danger" },
  pro: { color: "pro", textClass: "text-pro", borderClass: "border-pro" },
};
