import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { toApiError, useCheckPriceQuery, useErrorMessage } from '@/api';
import { ActionBar, Button, Page } from '@/ui';

import { PriceCheckForm } from './PriceCheckForm';
import { PriceCheckResult } from './PriceCheckResult';
import { ResultPlaceholder } from './ResultPlaceholder';
import { buildInitialValues, priceCheckSchema } from './schema';

const ADDRESS_ERROR_CODES = ['address_not_found', 'address_ambiguous', 'address_outside_coverage'];

export function PriceCheck({ address, area }: { address: string; area: string }): ReactElement {
  const { t } = useTranslation('priceCheck');
  const getErrorMessage = useErrorMessage();
  const defaultValues = buildInitialValues(address, area);
  const form = useForm({ defaultValues, resolver: zodResolver(priceCheckSchema) });
  const [submission, setSubmission] = useState(
    () => priceCheckSchema.safeParse(defaultValues).data,
  );
  const {
    currentData: result,
    error,
    isFetching,
    refetch,
  } = useCheckPriceQuery(submission?.query ?? skipToken);
  const isAddressRejected =
    submission && error && !isFetching && ADDRESS_ERROR_CODES.includes(toApiError(error).code);
  const showForm = (): void => setSubmission(undefined);

  if (!submission || isAddressRejected) {
    const submitForm = form.handleSubmit((nextSubmission) => {
      Keyboard.dismiss();
      setSubmission(nextSubmission);
    });
    return (
      <Page
        key="form"
        title={t('title')}
        subtitle={t('subtitle')}
        parentHref="/tools"
        footer={
          <ActionBar caption={t('form.caption')}>
            <Button label={t('form.submit')} onPress={() => void submitForm()} className="flex-1" />
          </ActionBar>
        }
      >
        <PriceCheckForm
          form={form}
          addressError={isAddressRejected ? getErrorMessage(error) : undefined}
          onAddressChange={showForm}
        />
      </Page>
    );
  }

  function clearForm(): void {
    form.reset(buildInitialValues('', ''));
    showForm();
  }

  return (
    <Page
      key="result"
      title={t('title')}
      parentHref="/tools"
      footer={
        <ActionBar>
          <Button variant="secondary" label={t('edit')} onPress={showForm} className="flex-1" />
          <Button label={t('checkAnother')} onPress={clearForm} className="flex-1" />
        </ActionBar>
      }
    >
      {result ? (
        <PriceCheckResult submission={submission} result={result} onEdit={showForm} />
      ) : (
        <ResultPlaceholder error={error} retrying={isFetching} onRetry={() => void refetch()} />
      )}
    </Page>
  );
}

export function PriceCheckScreen(): ReactElement {
  const params = useLocalSearchParams<{ address?: string; area?: string }>();
  // A repeated parameter arrives as an array.
  const address = String(params.address ?? '');
  const area = String(params.area ?? '');
  // A new link to the mounted screen starts a new check.
  return <PriceCheck key={`${address}\n${area}`} address={address} area={area} />;
}
