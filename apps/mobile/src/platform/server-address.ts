/** Health data never travels in the clear, so a release build takes no other address. */
export function requireHttps(address: string | undefined): string {
  if (address && /^https:\/\/\S+$/.test(address)) return address;
  throw new Error('EXPO_PUBLIC_SERVER_URL must be the https address of the Glomera server.');
}
