/** The JPEG that `images.storeImage` writes. An A4 page stays legible at this size. */
export const STORED_IMAGE = {
  maxEdgePixels: 2000,
  qualityPercent: 80,
  mimeType: 'image/jpeg',
};
