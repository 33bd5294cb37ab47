import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

const SOURCE = /\.[jt]sx?$/;
const ANIMATING_PACKAGES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\//;
const USES_WORKLETS =
  /worklet|reanimated|gesture-handler|useAnimated|useDerivedValue/i;

/** Runs Babel's worklets plugin, without which nothing animates. */
export const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  async transform(code, filename) {
    const concerned =
      !filename.includes('node_modules') || ANIMATING_PACKAGES.test(filename);
    if (!concerned || !SOURCE.test(filename) || !USES_WORKLETS.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      parserOpts: {
        plugins: filename.endsWith('.ts')
          ? ['typescript']
          : ['typescript', 'jsx'],
      },
      plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
    });
    return result?.code ? {code: result.code, map: null} : null;
  },
});
