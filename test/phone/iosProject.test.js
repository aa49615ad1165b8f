import {readdirSync, readFileSync} from 'node:fs';

const readIosFile = filePath => readFileSync(`ios/${filePath}`, 'utf8');

const SWIFT_FILE_NAMES = readdirSync('ios/Kaambahi').filter(fileName =>
  fileName.endsWith('.swift'),
);

test('the scene manifest names a window scene delegate', () => {
  const [, className] = readIosFile('Kaambahi/Info.plist').match(
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/,
  );
  expect(readIosFile(`Kaambahi/${className}.swift`)).toMatch(
    `class ${className}: UIResponder, UIWindowSceneDelegate`,
  );
});

test.each(SWIFT_FILE_NAMES)('the Xcode project compiles %s', fileName => {
  const [sourcesPhase] = readIosFile(
    'Kaambahi.xcodeproj/project.pbxproj',
  ).match(/isa = PBXSourcesBuildPhase;[^}]+/);
  expect(sourcesPhase).toContain(`/* ${fileName} in Sources */`);
});
