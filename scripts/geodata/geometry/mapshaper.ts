import type { Feature, FeatureCollection, GeoJsonProperties, Geometry } from 'geojson';
import mapshaper from 'mapshaper';

/** Runs mapshaper `commands`, in which each key of `inputs` is readable as `<key>.json`. */
export async function runMapshaper<Shape extends Geometry, Properties = GeoJsonProperties>(
  commands: string,
  inputs: Record<string, Feature[]> = {},
): Promise<Feature<Shape, Properties>[]> {
  const inputFiles = Object.entries(inputs).map(([name, features]) => [
    `${name}.json`,
    JSON.stringify({ type: 'FeatureCollection', features }),
  ]);
  const outputFiles = await mapshaper.applyCommands(
    `-quiet ${commands} -o output.json format=geojson geojson-type=FeatureCollection precision=0.00001`,
    Object.fromEntries(inputFiles),
  );
  const output: FeatureCollection<Shape, Properties> = JSON.parse(
    outputFiles['output.json'].toString(),
  );
  return output.features.filter((feature) => feature.geometry !== null);
}
