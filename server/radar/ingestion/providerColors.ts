import { getColorDistance, parseHexColor, subtractColors, type Rgb } from '../../wms/rgbColor';
import { encodeRate, TYPE_CODES } from '../raster/pixelCodes';

/** The RGB distance within which a color is a legend color, and beyond which it is unknown. */
const EXACT_COLOR_DISTANCE = 3;
const MAX_COLOR_DISTANCE = 24;

/** ECCC's 14-color ramp. Each color has the lower bound of its class, in mm/h. */
const RATE_STOPS = Object.entries({
  '#99ccff': 0.1,
  '#0099ff': 1,
  '#00ff66': 2,
  '#00cc00': 4,
  '#009900': 8,
  '#006600': 12,
  '#ffff00': 16,
  '#ffcc00': 24,
  '#ff9900': 32,
  '#ff6600': 50,
  '#ff0000': 64,
  '#ff0299': 100,
  '#9933cc': 125,
  '#660099': 200,
}).map(([hexColor, rate]) => ({ color: parseHexColor(hexColor), rate }));

/** Light, moderate and heavy colors. "Hail or rain" (#ffc107) counts as rain. */
const TYPE_COLORS = [
  { code: TYPE_CODES.rain, hexColors: ['#9bfe9b', '#00cc00', '#008000', '#ffc107'] },
  { code: TYPE_CODES.snow, hexColors: ['#7fe0ec', '#47a4f0', '#0000e0'] },
  { code: TYPE_CODES.mix, hexColors: ['#e1bee7', '#c36dd2', '#9b27af'] },
  { code: TYPE_CODES.freezingRain, hexColors: ['#fecbc8', '#fe1e0d'] },
].flatMap(({ code, hexColors }) =>
  hexColors.map((hexColor) => ({ code, color: parseHexColor(hexColor) })),
);

/** A point of the ramp: `fraction` of the way from stop `stopIndex` to the next. */
interface RampPosition {
  stopIndex: number;
  fraction: number;
}

function getDotProduct(first: Rgb, second: Rgb): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

/** Returns the middle of the class that starts at `color`, or null if `color` is not a stop. */
function findClassCenter(color: Rgb): RampPosition | null {
  const stopIndex = RATE_STOPS.findIndex(
    (stop) => getColorDistance(stop.color, color) <= EXACT_COLOR_DISTANCE,
  );
  return stopIndex === -1 ? null : { stopIndex, fraction: 0.5 };
}

/** Returns the nearest point on the segments between stops, or null if `color` is off the ramp. */
function projectOntoRamp(color: Rgb): RampPosition | null {
  let nearestPosition: RampPosition | null = null;
  let nearestDistance = MAX_COLOR_DISTANCE;
  for (let stopIndex = 0; stopIndex < RATE_STOPS.length - 1; stopIndex++) {
    const start = RATE_STOPS[stopIndex].color;
    const segment = subtractColors(RATE_STOPS[stopIndex + 1].color, start);
    const offset = subtractColors(color, start);
    const projection = getDotProduct(offset, segment) / getDotProduct(segment, segment);
    const fraction = Math.min(1, Math.max(0, projection));
    const distance = Math.hypot(
      ...offset.map((value, channel) => value - fraction * segment[channel]),
    );
    if (distance < nearestDistance) {
      nearestDistance = distance;
      nearestPosition = { stopIndex, fraction };
    }
  }
  return nearestPosition;
}

function encodeRampPosition({ stopIndex, fraction }: RampPosition): number {
  const lowerRate = RATE_STOPS[stopIndex].rate;
  const upperRate = RATE_STOPS.at(stopIndex + 1)?.rate ?? lowerRate;
  return encodeRate(lowerRate * (upperRate / lowerRate) ** fraction);
}

/**
 * Returns the rate code of each distinct color of one image, or null for an off-ramp color.
 * An image with no color between stops has a discrete style: each color stands for a whole class.
 */
export function decodeRateColors(colors: Rgb[]): (number | null)[] {
  const rampPositions = colors.map(projectOntoRamp);
  const classCenters = colors.map(findClassCenter);
  const isDiscrete = rampPositions.every((position, index) => !position || classCenters[index]);
  const positions = isDiscrete ? classCenters : rampPositions;
  return positions.map((position) => position && encodeRampPosition(position));
}

/** Returns the type code of each color, or null for a color that is not in the legend. */
export function decodeTypeColors(colors: Rgb[]): (number | null)[] {
  return colors.map(
    (color) =>
      TYPE_COLORS.find((entry) => getColorDistance(entry.color, color) <= MAX_COLOR_DISTANCE)
        ?.code ?? null,
  );
}
