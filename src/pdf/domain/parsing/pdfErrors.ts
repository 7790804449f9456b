export class EncryptedPdfError extends Error {
  name = 'EncryptedPdfError';
}

export class ObjectLimitError extends Error {
  name = 'ObjectLimitError';
}
