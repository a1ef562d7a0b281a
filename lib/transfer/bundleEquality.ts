import { getBundleRecord, type Bundle } from './bundle';

// These depend on the device that stores the record, not on its content.
const LOCAL_PROPERTIES = ['filePath', 'logoPath', 'templateId'];

export function areBytesEqual(first?: Uint8Array | null, second?: Uint8Array | null): boolean {
  if (!first || !second) return !first && !second;
  return first.length === second.length && first.every((byte, index) => byte === second[index]);
}

/** JSON with sorted keys and without local properties. */
function toCanonicalJson(bundle: Bundle): string {
  return JSON.stringify(getBundleRecord(bundle), (key, value: unknown) => {
    if (LOCAL_PROPERTIES.includes(key)) return undefined;
    if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
    return Object.fromEntries(
      Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1))
    );
  });
}

function listImages(bundle: Bundle): (Uint8Array | null | undefined)[] {
  if (bundle.kind === 'template') return [bundle.logo];
  return [bundle.logo, ...bundle.form.content.attachments.map(({ id }) => bundle.images.get(id))];
}

/** Whether both have the same content and image bytes. */
export function areBundlesEqual(first: Bundle, second: Bundle): boolean {
  const secondImages = listImages(second);
  return (
    toCanonicalJson(first) === toCanonicalJson(second) &&
    listImages(first).every((image, index) => areBytesEqual(image, secondImages[index]))
  );
}
