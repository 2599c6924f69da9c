import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSeverityTone, type Finding } from '../../domain/alerts/finding';
import {
  isFieldVisible,
  listFields,
  type Field,
  type FormSection,
} from '../../domain/fields/definition';
import type { PathValues } from '../../domain/paths';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { FormField } from './FormField';
import { useFormValues, type FieldForm } from './useFieldForm';

const UNTYPED_FIELD_TYPES: Field['type'][] = ['choice', 'multiChoice', 'boolean'];

export interface FormDecorations {
  /** Alerts, shown beside their fields as the user types. */
  getFindings?(values: PathValues): Finding[];
  /** Text below fields, by path, such as the previous value. */
  getHints?(values: PathValues): Record<string, string | undefined>;
  renderSectionFooter?(section: FormSection, values: PathValues, form: FieldForm): ReactNode;
  /** Focuses the first text box, for quick entry. */
  autoFocus?: boolean;
}

interface Props extends FormDecorations {
  form: FieldForm;
  sections: readonly FormSection[];
  isDisabled?: boolean;
  /** Omits the cards, for a form inside a sheet or a card. */
  isPlain?: boolean;
  /** Called on Return in the last text box. */
  onSubmit?(): void;
}

export function FormSections({
  form,
  sections,
  isDisabled,
  isPlain,
  autoFocus,
  getFindings,
  getHints,
  renderSectionFooter,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const values = useFormValues(form);
  const hints = getHints?.(values) ?? {};
  const findings = getFindings?.(values) ?? [];
  const typedPaths = listFields(sections)
    .filter(field => isFieldVisible(field, values) && !UNTYPED_FIELD_TYPES.includes(field.type))
    .map(field => field.path);

  function renderField(field: Field): ReactElement {
    const finding = findings.find(candidate => candidate.path === field.path);
    const nextPath = typedPaths[typedPaths.indexOf(field.path) + 1];
    return (
      <FormField
        key={field.path}
        hookForm={form.hookForm}
        field={field}
        nextPath={nextPath}
        hintText={finding ? t(`findings.${finding.name}`) : hints[field.path]}
        hintTone={finding && getSeverityTone(finding.severity)}
        isDisabled={isDisabled}
        autoFocus={autoFocus && field.path === typedPaths[0]}
        onSubmit={nextPath ? undefined : onSubmit}
      />
    );
  }

  return (
    <>
      {sections.map((section, index) => {
        const fields = section.fields.filter(field => isFieldVisible(field, values));
        if (fields.length === 0) {
          return null;
        }
        const title = section.titleKey && t(section.titleKey);
        const content = (
          <>
            <Row gap="md" wrap align="flex-start">
              {fields.map(renderField)}
            </Row>
            {renderSectionFooter?.(section, values, form)}
          </>
        );
        return isPlain ? (
          <Fragment key={index}>
            {title ? <Text variant="bodyStrong">{title}</Text> : null}
            {content}
          </Fragment>
        ) : (
          <Card key={index} title={title}>
            {content}
          </Card>
        );
      })}
    </>
  );
}
