/** The methods of MapLibre's native modules that tests control or observe. */
export const mapModuleMocks = {
  onLog: jest.fn().mockReturnValue({ remove: jest.fn() }),
  queryRenderedFeaturesWithBounds: jest.fn(),
  setStop: jest.fn(),
};
