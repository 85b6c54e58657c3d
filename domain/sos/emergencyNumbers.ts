/** The GSM standard makes every mobile phone treat 112 as an emergency call. */
const DEFAULT_EMERGENCY_NUMBER = '112';

/** Space-separated ISO 3166-1 alpha-2 codes. libphonenumber lists each pair as an emergency number. */
const COUNTRY_CODES_BY_NUMBER: Record<string, string> = {
  '911':
    'AC AG AI AR AS AW BB BM BQ BS BZ CA CL CR CW DO EC FJ FM GD GU GY KN KY LC LR MH MP MS MX PA PH PR PW PY SH SV TC TO TV US UY VC VE VI WS',
  '999': 'AE BD BH DM FK GB GG HK IM JE KE MO MY NU QA SB SC SD SG SS SZ TT UG VG',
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
