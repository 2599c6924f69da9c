import { readFileRes } from '@dr.pogodin/react-native-fs';
import { Image } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';
import type { PdfFontName } from '../../fileServices';
import { convertUriToPath, readBytes } from './fileSystem';

const FONT_ASSETS: Record<PdfFontName, number> = {
  regular: require('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
  bold: require('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'),
};

/** A Metro asset is a URL in development, a file on iOS and a raw resource on Android. */
export async function loadBundledFont(name: PdfFontName): Promise<Uint8Array> {
  const uri = Image.resolveAssetSource(FONT_ASSETS[name])?.uri ?? '';
  if (uri.startsWith('http')) {
    return new Uint8Array(await (await fetch(uri)).arrayBuffer());
  }
  return uri.startsWith('file:')
    ? readBytes(convertUriToPath(uri))
    : toByteArray(await readFileRes(`${uri}.ttf`, 'base64'));
}
