import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { fromByteArray } from 'react-native-quick-base64';
import { createId } from '../../../domain/ids';
import type { PdfViewProps } from '../pdfViewServices';

const VIEW_DIRECTORY = `${CachesDirectoryPath}/pdf-view`;
const FIT_WIDTH = 0;
const FIT_BOTH = 2;
const PAGE_SPACING = 12;
const MAX_SCALE = 5;

let directoryReset: Promise<void> | undefined;

/** Removes the files that a killed process left behind. */
async function resetDirectory(): Promise<void> {
  if (await exists(VIEW_DIRECTORY)) {
    await unlink(VIEW_DIRECTORY);
  }
}

async function writeViewFile(bytes: Uint8Array): Promise<string> {
  await (directoryReset ??= resetDirectory());
  await mkdir(VIEW_DIRECTORY);
  const path = `${VIEW_DIRECTORY}/${createId()}.pdf`;
  await writeFile(path, fromByteArray(bytes), 'base64');
  return path;
}

/** react-native-pdf reads only files, so the document is in the cache while it is on screen. */
export function NativePdfView({ bytes, isSinglePage, onError }: PdfViewProps): ReactElement {
  const [file, setFile] = useState<{ bytes: Uint8Array; path: string }>();
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    const writing = writeViewFile(bytes);
    let isCurrent = true;
    writing.then(path => isCurrent && setFile({ bytes, path }), reportError);
    return () => {
      isCurrent = false;
      // The next launch removes a file that cannot be removed now.
      writing.then(unlink).catch(() => undefined);
    };
  }, [bytes]);

  return (
    <View style={[styles.fill, isSinglePage && styles.untouchable]}>
      {file?.bytes === bytes && (
        <Pdf
          key={file.path}
          source={{ uri: `file://${encodeURI(file.path)}` }}
          singlePage={isSinglePage}
          fitPolicy={isSinglePage ? FIT_BOTH : FIT_WIDTH}
          spacing={isSinglePage ? 0 : PAGE_SPACING}
          maxScale={MAX_SCALE}
          enableTextSelection={false}
          trustAllCerts={false}
          onError={onError}
          style={styles.fill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: 'transparent' },
  untouchable: { pointerEvents: 'none' },
});
