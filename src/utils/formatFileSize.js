const UNITS = ['KB', 'MB', 'GB'];

/** "1 KB", "340 KB", "4.2 MB" or "12 MB". */
export function formatFileSize(byteCount) {
  const unitIndex = UNITS.findLastIndex(
    (unit, index) => index === 0 || byteCount >= 1000 * 1024 ** index,
  );
  const value = Math.ceil(byteCount / 1024) / 1024 ** unitIndex;
  return `${value.toFixed(unitIndex > 0 && value < 10 ? 1 : 0)} ${UNITS[unitIndex]}`;
}
