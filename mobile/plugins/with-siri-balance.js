// @ts-check
const { readFileSync } = require('node:fs');
const { IOSConfig } = require('expo/config-plugins');

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: 'ShowBalanceIntent.swift',
    contents: readFileSync(require.resolve('./ShowBalanceIntent.swift'), 'utf8'),
    overwrite: true,
  });
