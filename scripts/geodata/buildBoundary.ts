import type { MultiPolygon } from 'geojson';

import { BOUNDARY_PATH, writeOutput } from './files';
import { runMapshaper } from './geometry/mapshaper';
import { readCanadianZonePolygons } from './sources/timeZones';

const [boundary] = await runMapshaper<MultiPolygon>(
  `-i zones.json snap-interval=0.000005 -dissolve2 gap-fill-area=5km2
   -simplify dp interval=10 keep-shapes`,
  { zones: readCanadianZonePolygons() },
);

writeOutput(BOUNDARY_PATH, `${JSON.stringify(boundary.geometry)}\n`);
