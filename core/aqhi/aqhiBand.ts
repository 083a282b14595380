export type AqhiBand = 'low' | 'moderate' | 'high' | 'veryHigh';

export function getAqhiBand(value: number): AqhiBand {
  if (value <= 3) {
    return 'low';
  }
  if (value <= 6) {
    return 'moderate';
  }
  return value <= 10 ? 'high' : 'veryHigh';
}

export function formatAqhi(value: number): string {
  return value > 10 ? '10+' : String(value);
}
