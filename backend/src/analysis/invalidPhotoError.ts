/** The bytes of a photo are not a complete image in a supported format. */
export class InvalidPhotoError extends Error {
  override readonly name = 'InvalidPhotoError';

  constructor(message: string = 'The photo is truncated or corrupt.', options?: ErrorOptions) {
    super(message, options);
  }
}
