import { toByteArray } from 'base64-js';

// A blue square of 8 × 8 px.
const BASE_JPEG = toByteArray(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/2wBDARweHigjKE4rK06kbl1upKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKT/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAABP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AJADw3//2Q==',
);
// The start-of-image marker and the JFIF segment, which must come first.
const HEADER_BYTE_COUNT = 20;
const COMMENT_MARKER = [0xff, 0xfe];

/** Returns a small valid JPEG whose bytes differ for each `index`, through a comment segment. */
export function buildJpeg(index = 0): Uint8Array {
  const comment = new TextEncoder().encode(String(index));
  const segmentLength = [0, comment.length + 2];
  return Uint8Array.from([
    ...BASE_JPEG.subarray(0, HEADER_BYTE_COUNT),
    ...COMMENT_MARKER,
    ...segmentLength,
    ...comment,
    ...BASE_JPEG.subarray(HEADER_BYTE_COUNT),
  ]);
}
