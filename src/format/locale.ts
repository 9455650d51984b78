/** Returns the region of the phone's locale: "US" for en-US. */
export function getPhoneRegionCode(): string | undefined {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return locale.split('-').find(subtag => /^[A-Z]{2}$/.test(subtag));
}

export function getPhoneTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
