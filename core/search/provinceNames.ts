import { provinceSchema, type Province } from '../communities/community';

/** English and French names and customary abbreviations, as joined `splitWords` output. */
const PROVINCE_KEYS: Record<Province, string[]> = {
  AB: ['ab', 'alberta', 'alta'],
  BC: ['bc', 'cb', 'britishcolumbia', 'colombiebritannique'],
  MB: ['mb', 'manitoba'],
  NB: ['nb', 'newbrunswick', 'nouveaubrunswick'],
  NL: ['nl', 'tnl', 'nfld', 'labrador', 'newfoundlandandlabrador', 'terreneuveetlabrador'],
  NS: ['ns', 'ne', 'novascotia', 'nouvelleecosse'],
  NT: ['nt', 'nwt', 'tno', 'northwestterritories', 'territoiresdunordouest'],
  NU: ['nunavut'],
  ON: ['ontario'],
  PE: ['pei', 'ipe', 'princeedwardisland', 'ileduprinceedouard'],
  QC: ['qc', 'pq', 'quebec'],
  SK: ['sk', 'saskatchewan'],
  YT: ['yt', 'yukon'],
};

/** Returns the provinces that have a name or abbreviation starting with `prefix`. */
export function findProvinces(prefix: string): Province[] {
  return provinceSchema.options.filter((province) =>
    PROVINCE_KEYS[province].some((key) => key.startsWith(prefix)),
  );
}
