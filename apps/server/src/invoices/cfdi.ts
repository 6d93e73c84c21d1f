import type { CfdiFault } from '@ferreteria/contract/admin';
import { Refusal } from '../platform';

const cfdiNamespace = 'http://www.sat.gob.mx/cfd/4';
const stampNamespace = 'http://www.sat.gob.mx/TimbreFiscalDigital';

/** An invoice of 200 lines takes about a tenth of this. */
const maxXmlBytes = 1024 * 1024;
/** Invoicing programs round each line's tax in their own way. */
const toleranceCents = 2;

export function refuseCfdi(reason: CfdiFault, found?: string): never {
  throw new Refusal('cfdi_refused', {
    message: reason.replaceAll('_', ' '),
    details: { reason, found: found?.slice(0, 60) },
  });
}

async function parse(xml: Buffer) {
  if (xml.length > maxXmlBytes) throw new Refusal('too_large', { message: 'the XML is over 1 MB' });
  const { DOMParser, onErrorStopParsing } = (await import('@xmldom/xmldom')).default;
  try {
    return new DOMParser({ onError: onErrorStopParsing }).parseFromString(
      new TextDecoder().decode(xml),
      'text/xml',
    );
  } catch {
    return refuseCfdi('not_xml');
  }
}

export type Cfdi = Awaited<ReturnType<typeof readCfdi>>;

/** The facts of a stamped CFDI 4.0 for a sale in pesos. Only the SAT can say whether the stamp is real and in force. */
export async function readCfdi(xml: Buffer) {
  const { doctype, documentElement: root } = await parse(xml);
  if (doctype || !root) refuseCfdi('not_xml');
  const own = (name: string) => root.getAttribute(name) ?? '';
  const of = (namespace: string, element: string, name: string) =>
    (root.getElementsByTagNameNS(namespace, element)[0]?.getAttribute(name) ?? '')
      .normalize('NFC')
      .toUpperCase();

  if (root.namespaceURI !== cfdiNamespace || root.localName !== 'Comprobante' || own('Version') !== '4.0')
    refuseCfdi('not_cfdi_4', own('Version'));
  if (own('TipoDeComprobante') !== 'I') refuseCfdi('not_income', own('TipoDeComprobante'));
  if (own('Moneda') !== 'MXN') refuseCfdi('not_pesos', own('Moneda'));
  const uuid = of(stampNamespace, 'TimbreFiscalDigital', 'UUID');
  if (!/^[\dA-F]{8}(-[\dA-F]{4}){3}-[\dA-F]{12}$/.test(uuid)) refuseCfdi('not_stamped');
  return {
    uuid,
    issuerRfc: of(cfdiNamespace, 'Emisor', 'Rfc'),
    receiverRfc: of(cfdiNamespace, 'Receptor', 'Rfc'),
    total: own('Total'),
  };
}

/** `issuerRfc` is blank until the store has given its own. */
export function requireMatch(
  cfdi: Cfdi,
  sale: { issuerRfc: string; receiverRfc: string; totalCents: number },
) {
  if (sale.issuerRfc && cfdi.issuerRfc !== sale.issuerRfc) refuseCfdi('wrong_issuer', cfdi.issuerRfc);
  if (cfdi.receiverRfc !== sale.receiverRfc) refuseCfdi('wrong_rfc', cfdi.receiverRfc);
  const matches =
    /^\d+(\.\d+)?$/.test(cfdi.total) &&
    Math.abs(Math.round(Number(cfdi.total) * 100) - sale.totalCents) <= toleranceCents;
  if (!matches) refuseCfdi('wrong_total', cfdi.total);
}
