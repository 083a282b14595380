import { CODES_PER_DECADE } from '../../radar/raster/pixelCodes';
import { createThresholdFractions } from './neighborhood';
import { createSampleOffsets, type SampleOffsets } from './sampleOffsets';

/** The standard deviation of an echo's position error, which grows linearly with lead time. */
const INITIAL_SIGMA_KM = 0.5;
const SIGMA_GROWTH_KM_PER_MINUTE = 0.15;

const SHOWER_SIGMA_KM = 3;

/** The smoothing of one lead time. */
export interface Kernel {
  leadMinutes: number;
  sigmaKm: number;
  offsets: SampleOffsets;
  thresholdFractions: Float32Array;
  showerOffsets: SampleOffsets;
  /** The decrease of the rate code when a shower's water is spread over the whole neighborhood. */
  showerDilution: number;
}

export function createKernel(leadMinutes: number, kmPerPixel: number, rasterWidth: number): Kernel {
  const sigmaKm = INITIAL_SIGMA_KM + SIGMA_GROWTH_KM_PER_MINUTE * leadMinutes;
  const showerSigmaKm = Math.min(sigmaKm, SHOWER_SIGMA_KM);
  return {
    leadMinutes,
    sigmaKm,
    offsets: createSampleOffsets(sigmaKm / kmPerPixel, rasterWidth),
    thresholdFractions: createThresholdFractions(leadMinutes),
    showerOffsets: createSampleOffsets(showerSigmaKm / kmPerPixel, rasterWidth),
    showerDilution: Math.round(CODES_PER_DECADE * Math.log10((sigmaKm / showerSigmaKm) ** 2)),
  };
}
