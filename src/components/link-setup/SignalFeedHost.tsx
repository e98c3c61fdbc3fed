import { useFeedConnection } from "~/hooks/signal/useFeedConnection";

/** A component of its own, so that the feed's state changes do not re-render the root layout. */
export function SignalFeedHost(): null {
  useFeedConnection();
  return null;
}
