export function PrivacyRow(): null {
  return null;
}
