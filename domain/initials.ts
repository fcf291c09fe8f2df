const CHINESE_NAME = /^[\u4e00-\u9fff]+$/;

/** Returns the first letters of the first and last words, or the end of a Chinese name. */
export function getInitials(name: string): string {
  const trimmedName = name.trim();
  if (CHINESE_NAME.test(trimmedName)) return trimmedName.slice(-2);
  // Destructuring takes a whole code point, so a surrogate pair is never split.
  const letters = trimmedName.split(/\s+/).map(([letter = '']) => letter.toUpperCase());
  return letters.filter((_, index) => index === 0 || index === letters.length - 1).join('');
}
