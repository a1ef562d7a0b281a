import { execFileSync } from 'node:child_process';

const INTROSPECT_ARGUMENTS = [
  '--env-file=dev/expo.env',
  'node_modules/expo/bin/cli',
  'config',
  '--type',
  'introspect',
  '--json',
];

let infoPlist, manifest;
beforeAll(() => {
  const config = JSON.parse(
    execFileSync(process.execPath, INTROSPECT_ARGUMENTS, { encoding: 'utf8' })
  );
  const { ios, android } = config._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

const listAttributes = (elements, name) => (elements ?? []).map(({ $ }) => $[`android:${name}`]);

describe('iOS', () => {
  it('explains camera and photo access, and requests nothing else', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription')
    );
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Fieldquill uses the camera/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Fieldquill adds the photos/),
    });
  });

  it.each(['fqtemplate', 'fqform', 'fqbackup'])(
    'owns the document type of .%s files',
    (extension) => {
      const { UTTypeIdentifier } = infoPlist.UTExportedTypeDeclarations.find((type) =>
        type.UTTypeTagSpecification['public.filename-extension'].includes(extension)
      );
      expect(infoPlist.CFBundleDocumentTypes).toMatchObject([
        { LSHandlerRank: 'Owner', LSItemContentTypes: expect.arrayContaining([UTTypeIdentifier]) },
      ]);
    }
  );

  it('receives a copy of an opened file', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  it('does not expose the document directory', () => {
    expect(infoPlist.UIFileSharingEnabled).toBeFalsy();
  });

  it('uses the scene life cycle', () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toHaveProperty(
      'UIWindowSceneSessionRoleApplication'
    );
  });
});

describe('Android', () => {
  it.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('removes the %s permission', (name) => {
    const declarations = manifest['uses-permission'].filter(
      ({ $ }) => $['android:name'] === `android.permission.${name}`
    );
    expect(declarations.map(({ $ }) => $['tools:node'])).toEqual(['remove']);
  });

  it('opens content URIs with the MIME types that messengers give to shared files', () => {
    const [mainActivity] = manifest.application[0].activity;
    const filter = mainActivity['intent-filter'].find(({ data }) =>
      listAttributes(data, 'scheme').includes('content')
    );
    expect(listAttributes(filter.action, 'name')).toEqual(['android.intent.action.VIEW']);
    expect(listAttributes(filter.category, 'name')).toEqual(['android.intent.category.DEFAULT']);
    expect(listAttributes(filter.data, 'mimeType')).toEqual(
      expect.arrayContaining(['application/octet-stream', 'application/zip'])
    );
  });
});
