import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const root = path.resolve(__dirname, '../..');

function autolinking(command: string, platform: string) {
  const program = path.join(root, 'node_modules/expo/bin/autolinking');
  const output = execFileSync(process.execPath, [program, command, '--platform', platform, '--json'], {
    cwd: root,
  });
  return JSON.parse(output.toString());
}

/** Every package whose native code a build takes in, found as Gradle and CocoaPods find them. */
export function linkedPackages(platform: 'android' | 'ios'): { name: string; folders: string[] }[] {
  const { modules } = autolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = autolinking('react-native-config', platform);
  return [
    ...modules.map(({ packageName, projects, pods }) => ({
      name: packageName,
      folders: (projects ?? pods).map(({ sourceDir, podspecDir }) => sourceDir ?? podspecDir),
    })),
    ...Object.values(dependencies).map(({ name, platforms }) => {
      const { sourceDir, podspecPath } = platforms[platform];
      return { name, folders: [sourceDir ?? path.dirname(podspecPath)] };
    }),
  ];
}
