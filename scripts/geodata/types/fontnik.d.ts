declare module 'fontnik' {
  type Callback<Result> = (error: Error | null, result: Result) => void;

  const fontnik: {
    range: (options: { font: Buffer; start: number; end: number }, done: Callback<Buffer>) => void;
    load: (font: Buffer, done: Callback<{ points: number[] }[]>) => void;
  };
  export default fontnik;
}
