/** Text without case, accents, spaces or ASCII and typographic punctuation, for comparing. */
export const foldText = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~\u0300-\u036f\u2010-\u2027]/g, '');
