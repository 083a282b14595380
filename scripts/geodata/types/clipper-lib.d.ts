declare module 'clipper-lib' {
  export type Path = { X: number; Y: number }[];

  export class PolyTree {
    Total(): number;
  }

  export class Clipper {
    StrictlySimple: boolean;
    AddPaths(paths: Path[], polyType: number, isClosed: boolean): boolean;
    Execute(clipType: number, solution: PolyTree, subjectFill: number, clipFill: number): boolean;
  }

  const ClipperLib: {
    Clipper: typeof Clipper;
    PolyTree: typeof PolyTree;
    ClipType: { ctUnion: number };
    PolyType: { ptSubject: number };
    PolyFillType: { pftNonZero: number };
    JS: { PolyTreeToExPolygons(tree: PolyTree): { outer: Path; holes: Path[] }[] };
  };
  export default ClipperLib;
}
