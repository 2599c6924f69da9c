import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, IconButton } from '../../components/common/Button';
import { Coverable } from '../../components/common/Coverable';
import type { IconComponent } from '../../components/common/Icon';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { EmptyState, QueryState } from '../../components/common/States';
import { IntakeFlow } from '../../components/Intake/IntakeFlow';
import type { DraftOptions } from '../../components/Signing/useSigningForm';
import { AlertProvider } from '../../contexts/AlertContext';
import { useServices } from '../../contexts/ServicesContext';
import { MINUTE_MS } from '../../domain/dates';
import type { Intake } from '../../domain/paperwork/intake';
import { useAction } from '../../hooks/useAction';
import { useBackButton } from '../../hooks/useBackButton';
import { removeKiosk, saveKioskHeartbeat, type Kiosk } from '../../services/session/kiosk';
import { endKiosk, resumeKiosk } from '../../shared/redux/sessionSlice';
import { useAppDispatch, useAppSelector } from '../../shared/redux/store';
import { useLayoutClass } from '../../styles/useLayoutClass';
import { StaffCheckSheet } from './StaffCheckSheet';
import { useKioskActions, useKioskIntake } from './useKioskIntake';
import { useSigningDraft } from './useSigningDraft';

/** Replaces the navigator, so that no gesture, link or notification has a route to open. */
export function KioskScreen({ kiosk }: { kiosk: Kiosk }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const dispatch = useAppDispatch();
  const isCompact = useLayoutClass() === 'compact';
  const isPaused = useAppSelector(state => state.session.isLockDue);
  const query = useKioskIntake(kiosk);
  const { query: draftQuery, hasDraft, saveDraft } = useSigningDraft(kiosk);
  const [isDone, setIsDone] = useState(false);
  const [staffAction, setStaffAction] = useState<'exit' | 'resume' | null>(null);
  const isShowing = !isPaused && !isDone;
  const exit = useAction(async (isUnlocked: boolean) => {
    await saveDraft(null);
    await removeKiosk(services);
    dispatch(endKiosk({ isUnlocked }));
  });
  useBackButton(Keyboard.dismiss);
  useEffect(() => {
    const saveHeartbeat = (): void => {
      saveKioskHeartbeat(services, isShowing).catch(services.crashReporter.report);
    };
    Keyboard.dismiss();
    saveHeartbeat();
    const timer = setInterval(saveHeartbeat, MINUTE_MS);
    return () => clearInterval(timer);
  }, [services, isShowing]);

  const exitProps = { icon: Lock, label: t('kiosk.exit'), onPress: () => setStaffAction('exit') };
  const exitButton = <Button {...exitProps} variant="text" />;
  const doneScreen = (
    <HandBackScreen icon={CircleCheck} title={t('kiosk.doneTitle')} message={t('kiosk.handBack')}>
      {exitButton}
    </HandBackScreen>
  );

  function renderIntake(): ReactNode {
    if (query.data === undefined || draftQuery.isPending) {
      return (
        <Screen footer={exitButton}>
          <QueryState query={query}>{() => null}</QueryState>
        </Screen>
      );
    }
    return query.data === null ? (
      doneScreen
    ) : (
      <KioskIntake
        clientId={kiosk.clientId}
        intake={query.data}
        initialDraft={draftQuery.data}
        onDraftChange={saveDraft}
        exitButton={isCompact ? <IconButton {...exitProps} /> : exitButton}
        onDone={() => setIsDone(true)}
      />
    );
  }

  return (
    <>
      {isDone ? (
        doneScreen
      ) : (
        // It stays mounted while paused, so that a half-signed document is not lost.
        <Coverable isCovered={isPaused}>
          <AlertProvider>{renderIntake()}</AlertProvider>
        </Coverable>
      )}
      {isPaused && !isDone && (
        <HandBackScreen icon={Lock} title={t('kiosk.pausedTitle')} message={t('kiosk.paused')}>
          <Button label={t('kiosk.resume')} onPress={() => setStaffAction('resume')} />
          {exitButton}
        </HandBackScreen>
      )}
      {staffAction && (
        <StaffCheckSheet
          title={t(`kiosk.${staffAction}`)}
          warning={staffAction === 'exit' && hasDraft ? t('kiosk.unfinished') : undefined}
          onConfirm={({ isOwnPin }) => {
            setStaffAction(null);
            if (staffAction === 'exit') {
              exit.run(isOwnPin);
            } else {
              dispatch(resumeKiosk());
            }
          }}
          onClose={() => setStaffAction(null)}
        />
      )}
    </>
  );
}

interface KioskIntakeProps extends DraftOptions {
  clientId: string;
  intake: Intake;
  exitButton: ReactNode;
  onDone(): void;
}

function KioskIntake({ clientId, exitButton, ...props }: KioskIntakeProps): ReactElement | null {
  const { intake, onDone } = props;
  const actions = useKioskActions(clientId);
  const [hasSteps] = useState(intake.isHistoryDue || intake.templates.length > 0);
  useEffect(() => {
    if (!hasSteps) {
      onDone();
    }
  }, [hasSteps, onDone]);
  return hasSteps ? (
    <IntakeFlow
      {...props}
      includesHistory={intake.isHistoryDue}
      actions={actions}
      renderExitButton={() => exitButton}
    />
  ) : null;
}

function HandBackScreen(props: {
  icon: IconComponent;
  title: string;
  message: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState {...props} />
      </ScrollContent>
    </Screen>
  );
}
