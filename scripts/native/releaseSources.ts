import path from 'node:path';

/** The fields of a Metro source map that list the bundled modules. */
export interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

/** Loopback addresses, the emulators' project and the domain of the test logins. */
const DEVELOPMENT_VALUE = /localhost|127\.0\.0\.1|10\.0\.2\.2|demo-sternlight|sternlight\.test/;

/** Returns one message for each of the project's modules that a release must not contain. */
export function findDevelopmentSources(sourceMap: SourceMap, rootDirectory: string): string[] {
  return sourceMap.sources.flatMap((sourcePath, index) => {
    const relativePath = path.relative(rootDirectory, sourcePath);
    const [topDirectory] = relativePath.split(path.sep);
    if (topDirectory === 'node_modules') {
      return [];
    }
    if (topDirectory === 'dev' || topDirectory === 'tests') {
      return [`${relativePath} is development code`];
    }
    const match = DEVELOPMENT_VALUE.exec(sourceMap.sourcesContent[index] ?? '');
    return match ? [`${relativePath} contains "${match[0]}"`] : [];
  });
}
