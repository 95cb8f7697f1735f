/** The "(0)" in "+44 (0)20 …" is a trunk prefix, which must not follow a country code. */
export function createPhoneUrl(phone: string): string {
  return `tel:${phone.replace('(0)', '').replace(/[^+\d]/g, '')}`;
}

export function createEmailUrl(email: string, subject: string): string {
  const recipient = email.split('@').map(encodeURIComponent).join('@');
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}`;
}
