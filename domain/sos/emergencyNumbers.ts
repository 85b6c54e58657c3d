/** The GSM standard makes every mobile phone treat 112 as an emergency call. */
const DEFAULT_EMERGENCY_NUMBER = '112';

/** Space-separated ISO 3166-1 alpha-2 codes. */
const COUNTRY_CODES_BY_NUMBER: Record<string, string> = {
  '911':
    'AG AI AR AS AW BM BQ BS BZ CA CR CW DO EC FJ GD GU KN KY LC MP MX PA PH PR PY SV TC US UY VC VE VI',
  '999': 'AE BD BH DM GB GG HK IM JE KE MO MY QA SC SG TT VG',
  '000': 'AU',
  '111': 'NZ',
  '110': 'CN',
  '119': 'JM JP KR TW',
  '190': 'BR',
};

export function getEmergencyNumber(countryCode: string): string {
  const match = Object.entries(COUNTRY_CODES_BY_NUMBER).find(([, countryCodes]) =>
    countryCodes.split(' ').includes(countryCode.toUpperCase()),
  );
  return match?.[0] ?? DEFAULT_EMERGENCY_NUMBER;
}
