import { numberWords, plainText, units } from '../search';
import { isMeasure } from './quantities';

const date = String.raw`\d{1,4}[/.-]\d{1,2}(?:[/.-]\d{2,4})?`;
const time = String.raw`\d{1,2}:\d{2}(?::\d{2})?(?: ?[ap]\.? ?m\.?)?`;
const stamp = new RegExp(
  String.raw`^(?:\[[^\]]{0,20}${time}[^\]]{0,20}\]|(?:${date},? )?${time} -) ?(?:[^:]{1,40}: )?|^${time} |(?:^| )${time}$`,
  'g',
);
const ornaments = /[\p{Extended_Pictographic}\p{Cf}\u2713\u2610¡!¿?_~]|\ufe0f|^\[[ x]?\]/gu;
const bullet = /^(?:[^a-z\d(#.]|\.(?!\d))+/;
const numbering = /^\(?(?:\d{1,3}|[a-z])(?:\)\.?-?|\.-|\.(?!\d)|\u20e3) ?/;

const oneOf = (phrases: string) =>
  `(?:${phrases
    .trim()
    .split(/\s*,\s*/)
    .join('|')})`;
const greeting = oneOf(
  `hola, buen[oa]s? (?:dias?|tardes|noches), buen dia, buenas, que tal, que onda, hello, hi, good (?:morning|afternoon)`,
);
const courtesy = oneOf(
  `(?:muchas |mil )?gracias, por ?favor, porfa(?:vor|s)?, x ?fa(?:vor)?, pls, please, thanks, thank you, saludos, urge, urgente, es todo, eso es todo, seria todo, nada mas, ok, (?:para|pa) (?:hoy|manana|la obra)`,
);
const request = oneOf(`
  oye, oiga, disculpe, don \\w+, jefe, maestro, compa, amigo, inge, y, tambien, ademas, ah, and, also,
  (?:me |nos |le |te )?(?:puedes? |podrias? |pueden )?(?:mand|envi|cotiz|apart|encarg|surt|agreg)(?:a|as|an|ar|e|es|en|o|ir)(?:me|nos|le)?,
  (?:me |nos )?(?:das?|traes?|faltan?|hacen? falta), dame, deme, traeme, ponme, ponle, (?:voy|vamos) a (?:ocupar|necesitar),
  necesit(?:o|amos), ocup(?:o|amos), quiero, quisiera, (?:i |we )?need, send me, lo siguiente, esto,
  (?:(?:te|le) paso |aqui va |va |esta es )?(?:la |el |mi )?(?:lista|pedido)(?: de materiale?s?)?, materiale?s?(?=:|$)`);
const opening = new RegExp(`^(?:(?:${greeting}|${courtesy}|${request})\\b[ ,.:;]*)+`);
const closing = new RegExp(`(?:[ ,.]+${courtesy})+$`);
const isGreeting = new RegExp(`^(?:${greeting}|${courtesy})\\b(?:[ ,]+[a-z]+){0,3}$`);
const asks = new RegExp(`\\b${request}\\b`);
const talk = /^(?:ahi|aqui|cuanto|cuando|donde|a que|que|quedo|paso|voy|me|nos|le|se|lo|si|ya|es|esta)\b\D*$/;
const notice = /^<.*>$|\b(?:multimedia|imagen|audio|sticker|video) omitid[oa]|elimin\w+ este mensaje/;

const count = `(?:\\d+|una?|${[...numberWords.keys()].join('|')})`;
const sizeUnits = [...units].filter(([, unit]) => !isMeasure(unit)).map(([word]) => word);
const nextItem = new RegExp(
  `(?:[,;] ?(?<!\\d,(?=\\d))(?:y )?|(?<!(?:ei|e|u)nta) y )(?=${count} (?!(?:${sizeUnits.join('|')}|x|y|cuartos?|octavos?)\\b)[a-z]+(?:\\b(?<!\\b(?:m|kg|l|metros?|kilos?|litros?))| (?!y )[a-z]))`,
);
const holdsCount = new RegExp(`\\b${count}\\b`);
const startsWithCount = new RegExp(`^${count} `);

/** "1 - codo", "2 - tee", "3 - cople" count the lines; "10 - codos" counts elbows. */
function isNumberedWithDashes(lines: readonly string[]): boolean {
  const numbers = lines.flatMap((line) => /^(\d+) ?[-–] ?(?!\d\/)/.exec(line)?.[1] ?? []);
  return numbers.length > 1 && numbers.every((number, place) => Number(number) === place + 1);
}

/** The things asked for in pasted text, each with the line that it came from and its own words, folded. */
export function itemsOf(pasted: string): { text: string; words: string }[] {
  const lines = pasted.split(/[\r\n\u2028]+/).map((line) => line.trim());
  const bare = lines.map((line) =>
    plainText(line.slice(0, 1000).replace(/\t+/g, ' | '))
      .replace(ornaments, '')
      .trim()
      .replace(stamp, '')
      .replace(/(?<!\d ?)\*|\*(?! ?\d)/g, ' ')
      .trim(),
  );
  const dashed = isNumberedWithDashes(bare);

  return bare.flatMap((line, place) => {
    if (notice.test(line) || line.endsWith(':') || (isGreeting.test(line) && !asks.test(line))) return [];
    const words = line
      .replace(bullet, '')
      .replace(dashed ? /^\d+ ?[-–] ?/ : numbering, '')
      .replace(bullet, '')
      .replace(/[ .,;]+$/, '')
      .replace(opening, '')
      .replace(closing, '');
    if (!/[a-z]{2}|\d{4}/.test(words) || (talk.test(words) && !holdsCount.test(words))) return [];
    const parts = startsWithCount.test(words) ? words.split(nextItem) : [words];
    return parts.map((part) => ({
      text: parts.length > 1 ? part : (lines[place] ?? ''),
      words: part.trim(),
    }));
  });
}
