export type Rgb = [red: number, green: number, blue: number];

/** Parses "#rrggbb". */
export function parseHexColor(hexColor: string): Rgb {
  const [red, green, blue] = Buffer.from(hexColor.slice(1), 'hex');
  return [red, green, blue];
}

export function subtractColors(first: Rgb, second: Rgb): Rgb {
  return [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
}

export function getColorDistance(first: Rgb, second: Rgb): number {
  return Math.hypot(...subtractColors(first, second));
}
