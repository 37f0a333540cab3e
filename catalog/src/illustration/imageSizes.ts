/** The side lengths of the square images, in pixels. */
export const LARGE_IMAGE_SIZE = 640;
export const THUMBNAIL_SIZE = 224;
