export function SignalChip(): null {
  return null;
}
