import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {readJson, root} from '../../scripts/run.js';

// What Gradle and CocoaPods ask for at the start of a build.
const {dependencies: linked, project} = JSON.parse(
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'config'],
    {cwd: root},
  ),
);

const {dependencies, devDependencies} = readJson('package.json');
const ours = Object.keys({...dependencies, ...devDependencies});
const folderOf = name => path.join(root, 'node_modules', name);
const hasNativeCode = name =>
  name !== 'react-native' &&
  existsSync(folderOf(name)) &&
  readdirSync(folderOf(name)).some(file => file.endsWith('.podspec'));
const native = ours.filter(hasNativeCode);

test('autolinking finds both projects', () => {
  assert.equal(project.android.applicationId, 'org.racketclub.pegboard');
  assert.equal(project.ios.xcodeProject.name.split('.')[0], 'Pegboard');
});

test('autolinking finds every package with native code, on both platforms', () => {
  assert.ok(native.includes('react-native-mmkv'));
  for (const name of native) {
    assert.ok(
      linked[name]?.platforms.android?.packageInstance,
      `${name} on Android`,
    );
    assert.ok(linked[name].platforms.ios?.podspecPath, `${name} on iOS`);
  }
});

test('a native package that another needs is listed, or it would not be linked', () => {
  const needed = ours.flatMap(name => {
    const manifest = readJson(folderOf(name), 'package.json');
    return Object.keys({
      ...manifest.dependencies,
      ...manifest.peerDependencies,
    });
  });
  assert.deepEqual(
    needed.filter(name => hasNativeCode(name) && !linked[name]),
    [],
  );
});

test('every Android library is fit for Gradle 9', () => {
  for (const name of native) {
    const {sourceDir} = linked[name].platforms.android;
    const script = ['build.gradle', 'build.gradle.kts']
      .map(file => path.join(sourceDir, file))
      .find(existsSync);
    const gradle = readFileSync(script, 'utf8');
    assert.doesNotMatch(gradle, /jcenter\(\)/, name);
    assert.match(gradle, /\bnamespace\b/, name);
  }
});
