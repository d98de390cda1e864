// @ts-check
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** @type {import('expo/config-plugins').ConfigPlugin<{ file: string, contents: string | Buffer }>} */
exports.withAndroidResource = (config, { file, contents }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const target = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res', file);
      await mkdir(path.dirname(target), { recursive: true });
      await writeFile(target, contents);
      return mod;
    },
  ]);
