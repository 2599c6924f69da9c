import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { PermissionDeniedError } from '../../services/files/errors';
import { prepareAttachment } from '../../services/files/prepareAttachment';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { DividedList, ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { LoadingState } from '../common/States';
import { FormSections } from '../Form/FormSections';
import { CameraCapture } from './CameraCapture';
import { FilePreview } from './FilePreview';
import { useNewAttachment, type AttachmentTarget } from './useNewAttachment';

const SOURCES = [
  { name: 'camera', icon: Camera },
  { name: 'photos', icon: Images },
  { name: 'files', icon: FolderOpen },
] as const;

interface Props extends AttachmentTarget {
  label?: string;
  variant?: 'text' | 'secondary';
}

/** Adds an attachment to a client's chart from the camera, photos or files. */
export function AttachButton({ label, variant = 'text', ...target }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = label ?? t('attachment.attach');
  return (
    <>
      <Button label={title} icon={Paperclip} variant={variant} onPress={() => setIsOpen(true)} />
      {isOpen && <AttachSheet title={title} target={target} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface SheetProps {
  title: string;
  target: AttachmentTarget;
  onClose(): void;
}

/** One sheet serves every step, because iOS drops a modal that opens while another closes. */
function AttachSheet({ title, target, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { camera, filePicker, images, openSystemSettings } = useServices();
  const confirmDiscard = useConfirmDiscard();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { file, setFile, form, saving } = useNewAttachment(target, onClose);
  const [problem, setProblem] = useState<{ message: string; isDenied?: boolean } | null>(null);

  async function openSource(source: (typeof SOURCES)[number]['name']): Promise<void> {
    if (source === 'camera') {
      await camera.requestAccess();
      setIsCameraOpen(true);
      return;
    }
    const picked = await (source === 'photos'
      ? filePicker.pickPhoto()
      : filePicker.pickDocument(['pdf', 'image']));
    setFile(picked && (await prepareAttachment(images, picked)));
  }

  function showProblem(message: string): void {
    setProblem({ message });
    setIsCameraOpen(false);
    setFile(null);
  }

  const opening = useAction(async (source: (typeof SOURCES)[number]['name']) => {
    setProblem(null);
    try {
      await openSource(source);
    } catch (error) {
      if (!(error instanceof PermissionDeniedError)) {
        throw error;
      }
      setProblem({ message: error.message, isDenied: true });
    }
  }, showProblem);
  const settings = useAction(openSystemSettings);
  const closing = useAction(async () => (!file || (await confirmDiscard())) && onClose());

  function renderStep(): ReactElement {
    if (file) {
      return (
        <>
          <FilePreview file={file} onUnreadable={showProblem} />
          <FormSections
            form={form}
            sections={[{ fields: form.model.fields }]}
            onSubmit={saving.run}
            isPlain
          />
        </>
      );
    }
    if (isCameraOpen) {
      return <CameraCapture onCapture={setFile} onFailure={showProblem} />;
    }
    return opening.isRunning ? (
      <LoadingState />
    ) : (
      <DividedList>
        {SOURCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`attachment.sources.${name}`)}
            subtitle={name === 'files' ? t('attachment.filesHint') : undefined}
            onPress={() => opening.run(name)}
          />
        ))}
      </DividedList>
    );
  }

  const footer = file && (
    <Row gap="sm" wrap>
      <Button label={t('attachment.replace')} variant="secondary" onPress={() => setFile(null)} />
      <Button label={t('common.save')} onPress={saving.run} isBusy={saving.isRunning} grow />
    </Row>
  );
  return (
    <Sheet title={title} onClose={closing.run} footer={footer}>
      {problem && (
        <Notice tone={problem.isDenied ? 'warning' : 'danger'} message={problem.message} />
      )}
      {problem?.isDenied && (
        <Button label={t('attachment.openSettings')} variant="secondary" onPress={settings.run} />
      )}
      {renderStep()}
    </Sheet>
  );
}
