import {ApiError} from '../../errors/ApiError.js';

const MAX_PIXEL_COUNT = 52_000_000;
const MAX_EDGE_PIXELS = 4096;
const THUMBNAIL_EDGE_PIXELS = 320;
const THUMBNAIL_QUALITY = 70;

// Checked before decoding, because sharp also reads SVG, TIFF and other formats.
const HEX_SIGNATURE_BY_FORMAT = {
  jpeg: /^ffd8ff/,
  png: /^89504e470d0a1a0a/,
  webp: /^52494646.{8}57454250/,
};

/** Imported on first use, because libvips adds to the memory of every process. */
async function openImage(content) {
  const {default: sharp} = await import('sharp');
  sharp.cache(false);
  return sharp(content, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: false,
  });
}

function detectFormat(content) {
  const header = content.subarray(0, 12).toString('hex');
  const format = Object.keys(HEX_SIGNATURE_BY_FORMAT).find(name =>
    HEX_SIGNATURE_BY_FORMAT[name].test(header),
  );
  if (!format) {
    throw new ApiError(
      'unsupported_media_type',
      'file is not a JPEG, PNG or WebP image',
    );
  }
  return format;
}

function rejectUndecodableImage(error) {
  throw new ApiError(
    'unsupported_media_type',
    `file cannot be decoded: ${error.message}`,
  );
}

function limitEdge(image, edgePixels) {
  return image.resize(edgePixels, edgePixels, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

/** `content` is an image that `sanitizeImage` returned. */
export async function convertToJpeg(content, {edgePixels, quality}) {
  return limitEdge(await openImage(content), edgePixels)
    .flatten({background: 'white'})
    .jpeg({quality})
    .toBuffer();
}

/** Encodes `upload` again in its own format: upright, and without metadata. */
export async function sanitizeImage(upload) {
  const format = detectFormat(upload);
  const image = await openImage(upload);
  const {width, height} = await image.metadata().catch(rejectUndecodableImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `image size ${width}x${height} exceeds ${MAX_PIXEL_COUNT} pixels`,
      {maxPixelCount: MAX_PIXEL_COUNT},
    );
  }
  const content = await limitEdge(image, MAX_EDGE_PIXELS)
    .toFormat(format)
    .toBuffer()
    .catch(rejectUndecodableImage);
  const thumbnail = await convertToJpeg(content, {
    edgePixels: THUMBNAIL_EDGE_PIXELS,
    quality: THUMBNAIL_QUALITY,
  });
  return {format, content, thumbnail};
}
