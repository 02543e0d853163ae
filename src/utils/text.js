/** Joins the non-empty parts of a subtitle. */
export function joinParts(parts) {
  return parts.filter(Boolean).join(' · ');
}
