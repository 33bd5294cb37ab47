import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

/** Fetches Skia's WebAssembly, which must be there before Skia is imported. */
export const loadSkia = () => LoadSkiaWeb({locateFile: () => wasmUrl});
