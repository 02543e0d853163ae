import {findIssuer} from './certificateText/findIssuer';
import {findTypeAndNumber} from './certificateText/findTypeAndNumber';
import {findValidity} from './certificateText/findValidity';
import {restoreMisreadWording} from './certificateText/wording';

export const MAX_CERTIFICATE_TEXT_LENGTH = 20_000;

/** Keeps single line breaks, and a space only between two ASCII characters. */
function normalizeText(text) {
  return text
    .slice(0, MAX_CERTIFICATE_TEXT_LENGTH)
    .normalize('NFKC')
    .replace(/\s+/g, spaces => (/[\r\n]/.test(spaces) ? '\n' : ' '))
    .replace(/(?<![!-~]) | (?![!-~])/g, '')
    .trim();
}

/**
 * Proposes `{type, number, issuer, validFrom, validTo, hasNoExpiry}` from the
 * recognized text of a certificate. A field that is absent, damaged or
 * ambiguous is null, because a wrong proposal is worse than none.
 */
export function parseCertificateText(text) {
  const normalizedText = restoreMisreadWording(normalizeText(text ?? ''));
  const {type, number} = findTypeAndNumber(normalizedText);
  return {
    type,
    number,
    issuer: findIssuer(normalizedText),
    ...findValidity(normalizedText, type),
  };
}
