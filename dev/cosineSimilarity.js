const computeDotProduct = (left, right) =>
  left.reduce((sum, value, index) => sum + value * right[index], 0);

export const computeCosineSimilarity = (left, right) =>
  computeDotProduct(left, right) /
  Math.sqrt(computeDotProduct(left, left) * computeDotProduct(right, right));
