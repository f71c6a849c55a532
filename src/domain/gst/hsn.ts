// Which HSN and SAC codes can exist. The portal's list has 22,000, so only a code's heading, its first four digits, is
// checked. The figures are from that list as it stood on 5 November 2026.

/** The last heading of each chapter from 01 to 98. Chapter 85 ends at 8549, and 77 has none. */
const LAST_HEADINGS =
  '06 10 09 10 11 04 14 14 10 09 11 14 02 04 22 05 04 06 05 09 06 09 09 04 30 21 16 53 42 06 05 15 07 07 07 06 07 27 26 17 15 06 04 24 04 02 07 23 11 07 13 12 11 08 16 09 05 11 11 06 17 17 10 06 07 03 13 15 14 20 18 29 26 19 08 16 00 06 07 07 13 15 11 87 49 09 16 07 08 33 14 09 07 06 08 20 06 07';

const SERVICES = /^99(54|6[1-9]|7[1-3]|8[1-9]|9[1-9])/;

/** Headings beyond a chapter's end that the portal lists all the same. Most are real codes that lost a first zero. */
const STRAY_HEADINGS =
  '0636 2031 2032 2042 2044 2062 2064 2071 2072 2073 2075 2109 3011 3019 3021 3022 3023 3024 3025 3026 3027 3028 3029 3031 3032 3033 3034 3035 3036 3037 3038 3039 3041 3042 3045 3046 3047 3048 3049 3054 3055 3056 3061 3062 3069 3072 3073 3074 3075 3078 3079 3082 4022 4081 4089 5040 5059 5061 5069 5100 5119 5280 6012 6031 6049 7051 7052 7095 7123 7133 7139 7512 8011 8012 8013 8021 8022 8023 8029 8071 8352 9070 9091 9093 9095';

/**
 * Whether a code of four digits or more is surely not in the portal's list. That list changes, so such a code is
 * questioned, and never refused.
 */
export function isFalseCode(code: string): boolean {
  if (!/^\d{4}/.test(code) || SERVICES.test(code) || STRAY_HEADINGS.includes(code.slice(0, 4))) return false;
  const [chapter, heading] = [Number(code.slice(0, 2)), code.slice(2, 4)];
  return heading === '00' || heading > (LAST_HEADINGS.split(' ')[chapter - 1] ?? '00');
}

export const isService = (code: string): boolean => code.startsWith('99');
