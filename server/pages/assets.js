import {readFile} from 'node:fs/promises';
import path from 'node:path';

const ASSET_PATHS = {
  'base.css': './base.css',
  'components.css': './components.css',
  'layout.css': './layout.css',
  'regular.ttf': '../../assets/fonts/PoppinsLatin-Regular.ttf',
  'semibold.ttf': '../../assets/fonts/PoppinsLatin-SemiBold.ttf',
};

export const ASSET_NAMES = Object.keys(ASSET_PATHS);

export const readAsset = async (context, {name}) => ({
  extension: path.extname(name),
  bytes: await readFile(new URL(ASSET_PATHS[name], import.meta.url)),
});

export function sendAsset(response, {extension, bytes}) {
  response.set('Cache-Control', 'public, max-age=3600');
  response.type(extension).send(bytes);
}
