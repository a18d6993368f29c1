const DIGIT_PLACEHOLDER = '#';

/**
 * Inserts the separators of `mask`, such as "##/##", between typed digits.
 * Text that is punctuated differently, such as "1/29", or that is too long, is returned as it is.
 */
export function applyMask(text: string, mask: string): string {
  let maskedText = '';
  for (const character of text) {
    const isDigit = /\d/.test(character);
    const expectedCharacter = mask[maskedText.length];
    if (expectedCharacter === undefined || (!isDigit && character !== expectedCharacter)) return text;
    maskedText += isDigit && expectedCharacter !== DIGIT_PLACEHOLDER ? expectedCharacter + character : character;
  }
  return maskedText;
}
