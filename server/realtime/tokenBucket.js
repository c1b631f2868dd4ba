/** Returns `takeTokens(count)`, which is false when the bucket holds fewer than `count`. The bucket starts full. */
export function createTokenBucket({ capacity, tokensPerSecond }) {
  let tokenCount = capacity;
  let refillTime = performance.now();
  return (count = 1) => {
    const now = performance.now();
    tokenCount = Math.min(
      capacity,
      tokenCount + ((now - refillTime) / 1000) * tokensPerSecond,
    );
    refillTime = now;
    if (tokenCount < count) {
      return false;
    }
    tokenCount -= count;
    return true;
  };
}
