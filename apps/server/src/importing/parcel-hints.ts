import { fold } from '@ferreteria/domain';

const packaging = /^(\w+ (con|de) [\d.,]+ ?\w* (de )?|(lata|bote|galon|cubeta|litro|garrafa|tambo) de )/;

/** Named first, they are the thing sold; later in a name they are what a hose or a pump is for. */
const hazards =
  /^(aerosol|spray|thinn?er|tiner|solvente|disolvente|diluyente|adelgazador|aguarras|gasolina|petroleo|queroseno|alcohol|acetona|acido|sosa caustica|removedor de pintura|gas|butano|propano|(cartucho|lata|carga) (de )?(gas|butano|propano)|extintor|espuma (expansiva|de poliuretano)|aire comprimido|(cemento|pegamento|adhesivo) (de contacto|(para|p\/) ?c?pvc))(e?s)?\b/;
const inAerosol =
  /\ben (aerosol|spray)\b|^(pintura|esmalte|laca|barniz|lubricante|aceite|aflojatodo|limpiador|insecticida)\b.*\b(aerosol|spray)\b/;
const accessory = /\b(para|p\/)\s?.*\b(aerosol|spray)/;
const appliance = /^(pistola|boquilla|valvula|exhibidor|rack|aplicador|mango|soporte)/;

/** Whether a name suggests something that carriers refuse: aerosols, solvents, acids or gas. */
export function looksUnfitForParcel(name: string): boolean {
  const whole = fold(name);
  const thing = whole.replace(packaging, '');
  return (
    hazards.test(whole) ||
    hazards.test(thing) ||
    (inAerosol.test(thing) && !(appliance.test(thing) && accessory.test(thing)))
  );
}
