const ALPHABET = '0123456789ABCDEFGHJKLMNPQRTUWXY';

/** A random unified social credit code with its GB 32100 check character. */
export function createCreditCode(random) {
  const body = `9133${random.getDigits(4)}MA2${random.getDigits(6)}`;
  const weightedSum = [...body].reduce(
    (sum, character, index) => sum + ALPHABET.indexOf(character) * 3 ** index,
    0,
  );
  return body + ALPHABET.at(-(weightedSum % ALPHABET.length));
}
