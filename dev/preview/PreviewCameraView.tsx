import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { JPEG_TYPE } from '../../src/domain/files';
import type { CameraViewProps } from '../../src/services/platform/fileServices';

const WIDTH = 1200;
const HEIGHT = 900;
const CANVAS_STYLE = { width: '100%', height: '100%', objectFit: 'contain' } as const;

export async function encodeCanvas(canvas: OffscreenCanvas): Promise<Uint8Array> {
  const blob = await canvas.convertToBlob({ type: JPEG_TYPE, quality: 0.8 });
  return new Uint8Array(await blob.arrayBuffer());
}

function drawScene(): OffscreenCanvas {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = '#8a7560';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = 'white';
  context.roundRect(150, 170, 900, 560, 36);
  context.fill();
  context.fillStyle = '#1d3f72';
  context.font = '52px sans-serif';
  ['Sample Health Plan', '', 'Member ID 000 000 000', 'Group 00000'].forEach((line, index) =>
    context.fillText(line, 220, 300 + index * 110),
  );
  return canvas;
}

/** A camera that always sees the same card. */
export function PreviewCameraView({ ref, onReady }: CameraViewProps): ReactElement {
  const [scene] = useState(drawScene);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useImperativeHandle(ref, () => ({ takePhoto: () => encodeCanvas(scene) }));
  useEffect(() => {
    canvasRef.current?.getContext('2d')?.drawImage(scene, 0, 0);
    onReady();
  }, [onReady, scene]);
  return <canvas ref={canvasRef} width={WIDTH} height={HEIGHT} style={CANVAS_STYLE} />;
}
