/** References are unique ignoring case and outer spaces. */
export function normaliseReference(reference: string): string {
  return reference.trim().toLowerCase();
}

/**
 * Increments the last number in latestReference, keeping its width, until it is not one of the
 * normalised takenReferences: "C-017" gives "C-018". Returns "" when latestReference has no number.
 */
export function suggestNextReference(latestReference: string, takenReferences: ReadonlySet<string>): string {
  // At most 15 digits, which a double holds exactly.
  const match = /^(.*?)(\d{1,15})(\D*)$/.exec(latestReference);
  if (!match) {
    return '';
  }
  const [, prefix, digits, suffix] = match;
  for (let number = Number(digits) + 1; ; number++) {
    const reference = prefix + String(number).padStart(digits.length, '0') + suffix;
    if (!takenReferences.has(normaliseReference(reference))) {
      return reference;
    }
  }
}
