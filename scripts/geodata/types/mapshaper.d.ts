declare module 'mapshaper' {
  const mapshaper: {
    applyCommands(
      commands: string,
      inputs: Record<string, string>,
    ): Promise<Record<string, string | Buffer>>;
  };
  export default mapshaper;
}
