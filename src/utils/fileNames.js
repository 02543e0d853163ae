const RESERVED_CHARACTERS = /[\s/\\:*?"<>|#%]+/g;
// File systems allow 255 bytes, and a character takes up to four.
const MAX_STEM_LENGTH = 60;

/** Makes `fileName`, which has an extension and may hold user text, valid on every device. */
export function sanitizeFileName(fileName) {
  const extensionIndex = fileName.lastIndexOf('.');
  const stem = fileName
    .slice(0, extensionIndex)
    .replace(RESERVED_CHARACTERS, '_')
    .replace(/^\.+/, '_');
  const characters = [...stem].filter(character => character >= ' ');
  return (
    characters.slice(0, MAX_STEM_LENGTH).join('') +
    fileName.slice(extensionIndex)
  );
}
