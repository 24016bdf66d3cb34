export function UpgradeScreen() {
  return null;
}
