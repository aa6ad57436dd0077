function estimateCharacterWidth(character: string): number {
  if (/[mw\p{Lo}]/iu.test(character)) {
    return 1;
  }
  return /[a-z\d ]/.test(character) ? 0.54 : 0.76;
}

/** A generous width of `text` in Lora, in multiples of the font size. It needs no layout pass. */
export function estimateTextWidth(text: string): number {
  return [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0);
}
