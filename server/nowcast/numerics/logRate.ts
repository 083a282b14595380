import { encodeRate } from '../../radar/raster/pixelCodes';

/** Rate codes are logarithmic: a tenfold rate adds this much to the code. */
export const CODES_PER_DECADE = encodeRate(50) - encodeRate(5);

/** Motion estimation treats a dry pixel as one decade below the weakest echo. */
export const DRY_LOG_RATE = -CODES_PER_DECADE;
