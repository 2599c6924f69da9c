import {
  AnnotationFlags,
  PDFArray,
  PDFDict,
  PDFDropdown,
  PDFName,
  PDFNumber,
  PDFRef,
  PDFStream,
  PDFTextField,
  concatTransformationMatrix,
  drawObject,
  popGraphicsState,
  pushGraphicsState,
  type PDFDocument,
  type PDFPage,
} from 'pdf-lib';
import type { Matrix } from './pageGeometry';

const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];
const HIDDEN_FLAGS = [AnnotationFlags.Hidden, AnnotationFlags.NoView];

function readNumbers(dictionary: PDFDict, key: string): number[] | undefined {
  const array = dictionary.lookup(PDFName.of(key));
  return array instanceof PDFArray
    ? array.asArray().map((_, index) => array.lookup(index, PDFNumber).asNumber())
    : undefined;
}

/** The left, bottom, width and height of a rectangle after `matrix`. */
function transformBounds([x1, y1, x2, y2]: number[], [a, b, c, d, e, f]: number[]): number[] {
  const corners = [x1, x2].flatMap(x => [y1, y2].map(y => [a * x + c * y + e, b * x + d * y + f]));
  const [xs, ys] = [0, 1].map(axis => corners.map(corner => corner[axis]));
  const [left, bottom] = [Math.min(...xs), Math.min(...ys)];
  return [left, bottom, Math.max(...xs) - left, Math.max(...ys) - bottom];
}

/** The reference to the stream that a viewer shows for the annotation's current state. */
function findAppearance(annotation: PDFDict): PDFRef | undefined {
  const flags = annotation.lookupMaybe(PDFName.of('F'), PDFNumber)?.asNumber() ?? 0;
  // eslint-disable-next-line no-bitwise
  if (HIDDEN_FLAGS.some(flag => flags & flag)) {
    return undefined;
  }
  const normal = annotation.lookupMaybe(PDFName.of('AP'), PDFDict)?.get(PDFName.of('N'));
  const states = annotation.context.lookup(normal);
  const state = annotation.lookupMaybe(PDFName.of('AS'), PDFName);
  const appearance = states instanceof PDFDict ? state && states.get(state) : normal;
  return appearance instanceof PDFRef ? appearance : undefined;
}

/** Draws the appearance into the page, by the algorithm of ISO 32000-1, 12.5.5. */
function drawAnnotation(page: PDFPage, annotation: PDFDict): void {
  const reference = findAppearance(annotation);
  const stream = annotation.context.lookup(reference);
  const rectangle = readNumbers(annotation, 'Rect');
  if (!reference || !rectangle || !(stream instanceof PDFStream)) {
    return;
  }
  const [left, bottom, width, height] = transformBounds(
    readNumbers(stream.dict, 'BBox') ?? [0, 0, 0, 0],
    readNumbers(stream.dict, 'Matrix') ?? IDENTITY,
  );
  const target = transformBounds(rectangle, IDENTITY);
  if (width === 0 || height === 0) {
    return;
  }
  const [scaleX, scaleY] = [target[2] / width, target[3] / height];
  const [x, y] = [target[0] - left * scaleX, target[1] - bottom * scaleY];
  stream.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  const name = page.node.newXObject('Annotation', reference);
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(scaleX, 0, 0, scaleY, x, y),
    drawObject(name),
    popGraphicsState(),
  );
}

function listAnnotations(page: PDFPage): PDFDict[] {
  return (page.node.Annots()?.asArray() ?? [])
    .map(entry => page.doc.context.lookup(entry))
    .filter(annotation => annotation instanceof PDFDict);
}

function hasUndrawnValue(annotation: PDFDict): boolean {
  const field = annotation.lookupMaybe(PDFName.of('Parent'), PDFDict);
  const key = PDFName.of('V');
  return !annotation.has(PDFName.of('AP')) && (annotation.has(key) || field?.has(key) === true);
}

/** Some producers store a field's value and leave its drawing to the viewer. */
function addMissingAppearances(document: PDFDocument): void {
  const acroForm = document.catalog.getAcroForm();
  // pdf-lib's form API throws on irregular fields, so it is used only where it is needed.
  if (!acroForm || !document.getPages().flatMap(listAnnotations).some(hasUndrawnValue)) {
    return;
  }
  acroForm.dict.delete(PDFName.of('XFA'));
  const form = document.getForm();
  for (const field of form.getFields()) {
    const isText = field instanceof PDFTextField || field instanceof PDFDropdown;
    if (isText && field.acroField.V() && field.needsAppearancesUpdate()) {
      field.defaultUpdateAppearances(form.getDefaultFont());
    }
  }
}

/**
 * Turns form fields and annotations into page content, and removes scripts and actions.
 * pdf-lib's `flatten` ignores an appearance's matrix and leaves dangling references.
 */
export function flattenAnnotations(document: PDFDocument): void {
  addMissingAppearances(document);
  for (const page of document.getPages()) {
    listAnnotations(page).forEach(annotation => drawAnnotation(page, annotation));
    page.node.delete(PDFName.Annots);
    page.node.delete(PDFName.of('AA'));
  }
  for (const key of ['AcroForm', 'OpenAction', 'AA', 'Perms', 'NeedsRendering']) {
    document.catalog.delete(PDFName.of(key));
  }
  document.catalog.lookupMaybe(PDFName.of('Names'), PDFDict)?.delete(PDFName.of('JavaScript'));
}
