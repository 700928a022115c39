import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/section';
import { FileGrid } from './file-grid';
import { useUnsentFiles } from './use-file';

/** Every file that waits for Retry, whatever lab or message it belongs to. */
export function FailedUploads(): ReactNode {
  const { t } = useTranslation();
  const ids = useUnsentFiles().flatMap(({ key, refusal }) => (refusal ? key : []));
  if (ids.length === 0) return null;
  return (
    <Section title={t('files.title')} count={ids.length}>
      <FileGrid ids={ids} />
    </Section>
  );
}
