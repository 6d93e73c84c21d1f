import { box, disc, finish } from './shapes';
import { finishes, subjects } from './subjects';

/** The SVG of an illustration that `illustrationFor` or a category names. */
export function drawIllustration(name: string): string | undefined {
  const [subjectName = '', ...finishName] = name.split('.');
  const subject = subjects.get(subjectName);
  const colour = finishes.get(finishName.join('.'))?.colour;
  if (!subject || (finishName.length > 0 && !colour)) return undefined;

  const figure = subject.parts.join('').replaceAll(finish, colour ?? subject.usualFinish ?? finish);
  const shadow = figure.replace(/#[0-9A-F]{6}/g, '#000');
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" width="320" height="320" viewBox="0 0 100 100">',
    box(0, 0, 100, 100, subject.background, 0),
    disc(50, 50, 41, subject.halo),
    `<g opacity=".13" transform="translate(1.4 1.8)">${shadow}</g>`,
    figure,
    '</svg>',
  ].join('');
}
