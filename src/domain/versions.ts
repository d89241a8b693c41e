import { compareVersions as compareSemanticVersions } from 'compare-versions';

const VERSION_PATTERN =
  /^v?(\d+)(?:\.(\d+))?(?:\.(\d+))?(-[\da-z-]+(?:\.[\da-z-]+)*)?(?:\+[\da-z.-]+)?$/i;

function normalizeVersion(version: string): string | null {
  const match = VERSION_PATTERN.exec(version.trim());
  if (!match) {
    return null;
  }
  const [, major, minor = '0', patch = '0', preRelease = ''] = match;
  return `${major}.${minor}.${patch}${preRelease}`;
}

/** Returns -1, 0 or 1 as `left` is older than, equal to or newer than `right`, or null when either is unreadable. */
export function compareVersions(left: string, right: string): number | null {
  const leftVersion = normalizeVersion(left);
  const rightVersion = normalizeVersion(right);
  return leftVersion && rightVersion
    ? compareSemanticVersions(leftVersion, rightVersion)
    : null;
}
