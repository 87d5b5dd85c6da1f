interface LockedPackage {
  version: string;
  resolved?: string;
  dependencies?: Record<string, string>;
  optionalDependencies?: Record<string, string>;
  peerDependencies?: Record<string, string>;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
}

/** The `packages` of an npm lockfile, keyed by a location such as `node_modules/a/node_modules/b`. */
type LockedPackages = Record<string, LockedPackage>;

/** Resolves `name` as Node does from `importerLocation`: the nearest `node_modules` wins. */
function findLocation(
  packages: LockedPackages,
  importerLocation: string,
  name: string,
): string | undefined {
  const location = `${importerLocation && `${importerLocation}/`}node_modules/${name}`;
  if (location in packages) return location;
  if (!importerLocation) return undefined;
  const parentLength = Math.max(0, importerLocation.lastIndexOf('/node_modules/'));
  return findLocation(packages, importerLocation.slice(0, parentLength), name);
}

/**
 * Returns the entries of `packageNames` and their transitive dependencies, without registry URLs.
 * Optional peers are omitted, as npm does not install them either.
 */
export function selectLockedPackages(
  packages: LockedPackages,
  packageNames: string[],
): LockedPackages {
  const selectedLocations = new Set<string>();

  function selectPackage(importerLocation: string, name: string, isOptional = false): void {
    const location = findLocation(packages, importerLocation, name);
    if (!location && !isOptional)
      throw new Error(`package-lock.json has no entry for the package "${name}"`);
    if (!location || selectedLocations.has(location)) return;
    selectedLocations.add(location);
    const {
      dependencies = {},
      optionalDependencies = {},
      peerDependencies = {},
      peerDependenciesMeta = {},
    } = packages[location] as LockedPackage;
    const requiredNames = [
      ...Object.keys(dependencies),
      ...Object.keys(peerDependencies).filter((peer) => !peerDependenciesMeta[peer]?.optional),
    ];
    for (const requiredName of requiredNames) selectPackage(location, requiredName);
    for (const optionalName of Object.keys(optionalDependencies))
      selectPackage(location, optionalName, true);
  }

  for (const name of packageNames) selectPackage('', name);
  return Object.fromEntries(
    Object.entries(packages)
      .filter(([location]) => selectedLocations.has(location))
      .map(([location, entry]) => [location, { ...entry, resolved: undefined }]),
  );
}
