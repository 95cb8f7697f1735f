const regionNames = new Intl.DisplayNames('en', { type: 'region' });

/** The server names countries because Hermes has no Intl.DisplayNames. */
export function getCountryName(countryCode: string): string {
  return regionNames.of(countryCode) ?? countryCode;
}
