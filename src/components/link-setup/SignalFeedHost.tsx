export function SignalFeedHost(): null {
  return null;
}
