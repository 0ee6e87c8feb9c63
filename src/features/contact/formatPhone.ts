import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { phoneLink } from './contactLinks';

/** Groups an international number as its country does. Any other is shown as the location wrote it. */
export function formatPhone(phone: string): string {
  const number = parsePhoneNumberFromString(phone.trim(), { extract: false });
  return phoneLink(phone) && number?.isPossible() ? number.formatInternational() : phone;
}
