import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { problemText } from '../../i18n/error-text';
import { cx } from '../cx';
import { LiveText } from '../live-text';
import { Text } from '../text';

interface FrameProps {
  label: string;
  hint?: string;
  optional?: boolean;
  className?: string;
}

export interface FieldProps<Values extends FieldValues, Output> extends FrameProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** The label above a control, and its problem or hint below. */
export function Field(props: FrameProps & { problem?: string; children: ReactNode }): ReactNode {
  const { label, hint, optional, problem, className, children } = props;
  const { t } = useTranslation();
  return (
    <View className={cx('gap-1.5', className)}>
      <Text variant="detail">{optional ? t('common.optional', { label }) : label}</Text>
      {children}
      <FieldProblem problem={problem} />
      {!problem && !!hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

/** Shows the message of a validation issue in the user's language. */
export function FieldProblem({ problem }: { problem?: string }): ReactNode {
  const { t } = useTranslation();
  if (!problem) return null;
  return (
    <LiveText role="alert" variant="detail" color="urgent">
      {problemText(t, problem)}
    </LiveText>
  );
}
