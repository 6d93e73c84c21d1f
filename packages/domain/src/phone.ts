/** The 10 national digits of a Mexican number as people write it, old dialling prefixes included. */
export function parsePhone(typed: string): string | null {
  if (/[^\d\s()+.\-\u2010-\u2015\u202a-\u202e]/.test(typed)) return null;
  const digits = typed.replace(/\D/g, '');
  if (/^\s*\+/.test(typed) && !digits.startsWith('52')) return null;
  return /^(?:(?:00)?521?|04[45]|01)?([1-9]\d{9})$/.exec(digits)?.[1] ?? null;
}

export function formatPhone(phone: string): string {
  const groups = /^(55|56|33|81)/.test(phone) ? /^(\d\d)(\d{4})(\d{4})$/ : /^(\d{3})(\d{3})(\d{4})$/;
  return phone.replace(groups, '$1 $2 $3');
}
