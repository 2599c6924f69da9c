import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { RegionalContext, useRegionalSettings } from '../../contexts/RegionalContext';
import { useFormSnapshot, type FormSnapshot, type FormTarget } from '../../queries/formSnapshot';

interface Props {
  target: FormTarget;
  /** Renders the loading, error and missing states. */
  renderFallback(query: ReturnType<typeof useFormSnapshot>): ReactNode;
  /** `reload` opens the form again from the stored record. */
  children(snapshot: FormSnapshot, reload: () => void): ReactNode;
}

/** Loads the record and its form draft. */
export function RecordFormLoader(props: Props): ReactElement {
  const [revision, setRevision] = useState(0);
  return <SnapshotLoader key={revision} {...props} reload={() => setRevision(revision + 1)} />;
}

function SnapshotLoader({
  target,
  renderFallback,
  children,
  reload,
}: Props & { reload(): void }): ReactElement {
  const query = useFormSnapshot(target);
  const [{ timezone }] = useState(useRegionalSettings());
  // A settings change must not reinterpret inputs that were typed in other units.
  const units = query.data?.units ?? 'us';
  const settings = useMemo(() => ({ timezone, units }), [timezone, units]);
  if (!query.data) {
    return <>{renderFallback(query)}</>;
  }
  return (
    <RegionalContext key={query.data.recordId} value={settings}>
      {children(query.data, reload)}
    </RegionalContext>
  );
}
