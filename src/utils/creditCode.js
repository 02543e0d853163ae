const ALPHABET = '0123456789ABCDEFGHJKLMNPQRTUWXY';
const WEIGHTS = [
  1, 3, 9, 27, 19, 26, 16, 17, 20, 29, 25, 13, 8, 24, 10, 30, 28,
];

/** Checks the length, alphabet and check character of a unified social credit code. */
export function isValidCreditCode(code) {
  const digits = [...code.toUpperCase()].map(character =>
    ALPHABET.indexOf(character),
  );
  if (digits.length !== WEIGHTS.length + 1 || digits.includes(-1)) {
    return false;
  }
  const weightedSum = WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * digits[index],
    0,
  );
  return (weightedSum + digits[WEIGHTS.length]) % ALPHABET.length === 0;
}
