import Camera from 'lucide-react-native/icons/camera';
import { Suspense, useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { JPEG_TYPE, type NamedFile } from '../../domain/files';
import { useAction } from '../../hooks/useAction';
import type { CameraHandle } from '../../services/platform/fileServices';
import { RADIUS } from '../../styles/theme';
import { Button } from '../common/Button';

interface Props {
  onCapture(file: NamedFile): void;
  onFailure(message: string): void;
}

export function CameraCapture({ onCapture, onFailure }: Props): ReactElement {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { height } = useWindowDimensions();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const handleReady = useCallback(() => setIsReady(true), []);
  // The camera restarts when its callbacks change.
  const [handleError] = useState(() => () => onFailure(t('files.problems.cameraUnavailable')));
  const capture = useAction(async () => {
    const bytes = await cameraRef.current?.takePhoto();
    if (bytes) {
      onCapture({ name: '', contentType: JPEG_TYPE, bytes });
    }
  });
  return (
    <>
      <View style={[styles.viewfinder, { height: height * 0.55 }]}>
        <Suspense>
          <camera.View ref={cameraRef} onReady={handleReady} onError={handleError} />
        </Suspense>
      </View>
      <Button
        label={t('attachment.capture')}
        icon={Camera}
        isDisabled={!isReady}
        isBusy={capture.isRunning}
        onPress={capture.run}
        isLarge
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: 'black' },
});
