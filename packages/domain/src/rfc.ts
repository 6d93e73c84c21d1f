export type TaxpayerKind = 'person' | 'company';

export function cleanRfc(typed: string): string {
  return typed
    .normalize('NFC')
    .toUpperCase()
    .replace(/[\s.-]/g, '');
}

/** What a cleaned RFC belongs to, or null when CFDI 4.0 would refuse its shape or its date. */
export function rfcKind(rfc: string): TaxpayerKind | null {
  const match = /^[A-ZÑ&]{3,4}(\d\d)(\d\d)(\d\d)[A-Z\d]{2}[\dA]$/.exec(rfc);
  if (!match) return null;
  const month = Number(match[2]) - 1;
  const date = new Date(Date.UTC(2000 + Number(match[1]), month, Number(match[3])));
  if (date.getUTCMonth() !== month) return null;
  return rfc.length === 13 ? 'person' : 'company';
}

/** The general public's and foreigners' RFCs, which name no taxpayer. */
export function isGenericRfc(rfc: string): boolean {
  return rfc === 'XAXX010101000' || rfc === 'XEXX010101000';
}

const checkAlphabet = '0123456789ABCDEFGHIJKLMN&OPQRSTUVWXYZ Ñ';

/** A mismatch is worth a warning and never a refusal: the tax authority has registered such RFCs. */
export function rfcCheckDigitMatches(rfc: string): boolean {
  const sum = [...rfc.padStart(13).slice(0, 12)].reduce(
    (total, letter, place) => total + checkAlphabet.indexOf(letter) * (13 - place),
    0,
  );
  return checkAlphabet[(11 - (sum % 11)) % 11] === rfc.slice(-1);
}
