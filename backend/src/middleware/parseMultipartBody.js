import multer from 'multer';
import {ApiError} from '../errors/ApiError.js';

// Multer passes on busboy's syntax errors as plain Errors. Files are kept in
// memory, so every error is caused by the request.
function convertParserError(error) {
  const isTooLarge = error.code === 'LIMIT_FILE_SIZE';
  return new ApiError(
    isTooLarge ? 'payload_too_large' : 'malformed_request',
    error.message,
  );
}

/** Sets `request.file` from the field `file`, and `request.body` from the others. */
export function parseMultipartBody(maxFileBytes) {
  const limits = {fileSize: maxFileBytes, files: 1, fields: 10};
  const parseBody = multer({limits, defParamCharset: 'utf8'}).single('file');
  return (request, response, next) =>
    parseBody(request, response, error =>
      next(error && convertParserError(error)),
    );
}
