import { AxiosError, isAxiosError } from "axios";

type SpeedTestFailure =
  "timeout" | "unreachable" | "errorStatus" | "captivePortal" | "invalidServer";

const NETWORK_AUTHENTICATION_REQUIRED = 511;

export class SpeedTestError extends Error {
  constructor(
    readonly reason: SpeedTestFailure,
    message: string,
    readonly httpStatus?: number,
  ) {
    super(message);
    this.name = "SpeedTestError";
  }
}

/** Classifies whatever a speed test or a server check rejected with. */
export function toSpeedTestError(error: unknown): SpeedTestError {
  if (error instanceof SpeedTestError) return error;
  if (!isAxiosError(error)) return new SpeedTestError("unreachable", String(error));
  if (error.code === AxiosError.ETIMEDOUT) return new SpeedTestError("timeout", error.message);

  const status = error.response?.status;
  if (status === undefined) return new SpeedTestError("unreachable", error.message);
  const reason = status === NETWORK_AUTHENTICATION_REQUIRED ? "captivePortal" : "errorStatus";
  return new SpeedTestError(reason, error.message, status);
}
