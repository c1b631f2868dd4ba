/** Returns the whole-pixel size that fits `maxSize` on both sides, keeps the aspect ratio and does not enlarge. */
export function fitImageSize({ width, height }, maxSize) {
  const scale = Math.min(1, maxSize / Math.max(width, height));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}
