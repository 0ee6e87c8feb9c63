/**
 * The router decodes the query of an app link before it splits it, which turns an id like "R&D"
 * into "R". It leaves a bare path as it is.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(/^[^?]*(?=\/go\/?\?)/, '');
}
