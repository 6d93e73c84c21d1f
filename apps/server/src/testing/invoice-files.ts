import { randomUUID } from 'node:crypto';

/** What an invoicing program would hand over for the test tax profile, as the back office posts it. `edit` changes the XML. */
export function invoiceFiles(
  total: string,
  {
    rfc = 'EKU9003173C9',
    issuer = 'H&amp;E951128469',
    uuid = randomUUID(),
    edit = (xml: string) => xml,
  } = {},
) {
  const xml = `<?xml version="1.0" encoding="UTF-8"?>
<cfdi:Comprobante xmlns:cfdi="http://www.sat.gob.mx/cfd/4" Version="4.0" TipoDeComprobante="I" Moneda="MXN" Total="${total}">
  <cfdi:Emisor Rfc="${issuer}"/>
  <cfdi:Receptor Rfc="${rfc}"/>
  <cfdi:Complemento><tfd:TimbreFiscalDigital xmlns:tfd="http://www.sat.gob.mx/TimbreFiscalDigital" UUID="${uuid}"/></cfdi:Complemento>
</cfdi:Comprobante>`;
  return { xml: Buffer.from(edit(xml)).toString('base64'), pdf: btoa('%PDF-1.7\nfactura\n%%EOF') };
}
