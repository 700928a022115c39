import { roundGfrDown, type EgfrResult } from '@glomera/shared';
import { router, useLocalSearchParams } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  liveEstimate,
  type Calculation,
  type CalculatorFields,
} from '../../domain/calculator-form';
import { useFormat } from '../../i18n/use-format';
import { useUser } from '../../session/app-context';
import { useRecord } from '../../session/use-local-query';
import { Button } from '../../ui/button';
import { useToday } from '../../ui/clock';
import { EmptyState } from '../../ui/empty-state';
import { SegmentedField } from '../../ui/form/choice-fields';
import { DateField } from '../../ui/form/date-field';
import { FieldRow, FormCard } from '../../ui/form/form-card';
import { NumberField } from '../../ui/form/text-field';
import { useSubmit } from '../../ui/form/use-submit';
import { useUnsavedGuard } from '../../ui/form/use-unsaved-guard';
import { haptics } from '../../ui/haptics';
import { Loadable } from '../../ui/loadable';
import { Footnote } from '../../ui/notice';
import { RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { BirthAndSexRows } from '../profile/profile-rows';
import { RingCard } from './ring-card';
import { useCalculatorForm } from './use-calculator-form';
import { useSexChoices, useUnitChoices } from './use-choices';
import { useSaveResult } from './use-results';

interface FormPart {
  control: Control<CalculatorFields, unknown, Calculation>;
}

/** Edits the result named by `?id=`. Its links are relative, so it can stand in any tab. */
export function CalculatorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <SavedResult id={id} /> : <Calculator />;
}

function SavedResult({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useRecord('egfr', id);
  // The form reads its values once, so it must not start from a copy cached before an edit.
  const data = query.isFetchedAfterMount || !query.isFetching ? query.data : undefined;
  if (data) return <Calculator edited={data} />;
  return (
    <Screen title={t('egfr.calculator.editTitle')} back>
      <Loadable query={{ ...query, data }} skeleton={[270, 160]}>
        {() => <EmptyState icon={ChartLine} title={t('errors.not_found')} />}
      </Loadable>
    </Screen>
  );
}

function Calculator({ edited }: { edited?: EgfrResult }): ReactNode {
  const { t } = useTranslation();
  const form = useCalculatorForm(edited);
  const saveResult = useSaveResult();
  const leaveScreen = useUnsavedGuard(form.formState.isDirty);
  const submit = useSubmit(form, async (values) => {
    await saveResult(values, edited);
    haptics.save();
    leaveScreen(() => router.dismissTo('./egfr'));
  });
  const history = {
    icon: ChartLine,
    label: t('egfr.history.title'),
    onPress: () => router.push('./egfr'),
  };

  return (
    <Screen
      title={t(edited ? 'egfr.calculator.editTitle' : 'egfr.calculator.title')}
      subtitle="CKD-EPI 2021"
      back
      actions={edited ? [] : [history]}
    >
      <Fields control={form.control} />
      <LiveResult control={form.control} />
      <Button label={t(edited ? 'common.save' : 'egfr.calculator.save')} {...submit} />
      <Footnote text={t('egfr.calculator.caution')} />
      {!edited && <ProfileOffer />}
    </Screen>
  );
}

/** Sign-up asks for neither birth date nor sex, so they are offered where they save typing. */
function ProfileOffer(): ReactNode {
  const { t } = useTranslation();
  const { birthDate, sex } = useUser();
  const [isOffered] = useState(!birthDate || !sex);
  if (!isOffered) return null;
  return (
    <Section title={t('egfr.calculator.remember')}>
      <RowGroup>
        <BirthAndSexRows />
      </RowGroup>
    </Section>
  );
}

function Fields({ control }: FormPart): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'egfr.calculator' });
  return (
    <FormCard>
      <FieldRow weights={[2, 3]}>
        <NumberField control={control} name="creatinine" label={t('creatinine')} />
        <SegmentedField
          control={control}
          name="unit"
          label={t('unit')}
          options={useUnitChoices()}
        />
      </FieldRow>
      <FieldRow weights={[1, 3]}>
        <NumberField control={control} name="ageYears" label={t('age')} whole />
        <SegmentedField control={control} name="sex" label={t('sex')} options={useSexChoices()} />
      </FieldRow>
      <DateField control={control} name="sampleDate" label={t('drawn')} max={useToday()} />
    </FormCard>
  );
}

function LiveResult({ control }: FormPart): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const estimate = liveEstimate(useWatch({ control }));
  return (
    <RingCard main result={estimate}>
      {estimate ? (
        <>
          <Text variant="strong">{t(`egfr.stages.${estimate.stage}`)}</Text>
          <Text variant="detail">{t('egfr.unit')}</Text>
          <Text variant="detail">
            {t('egfr.calculator.roundedDown', {
              exact: format.fixed(roundGfrDown(estimate.exact, 1), 1),
            })}
          </Text>
        </>
      ) : (
        <Text color="muted">{t('egfr.calculator.waiting')}</Text>
      )}
    </RingCard>
  );
}
