export function UpgradeHost(): null {
  return null;
}
