import { useTranslation } from "react-i18next";

import type { SpeedTestError } from "~/lib/speed-test/SpeedTestError";

export function useFailureMessage(error: SpeedTestError | null): string | null {
  const { t } = useTranslation("speedTest");
  return error && t(`failure.${error.reason}`, { httpStatus: error.httpStatus ?? "" });
}
