export async function refillEstimateNumbers() {}
