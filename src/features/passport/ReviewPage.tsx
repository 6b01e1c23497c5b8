import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  api,
  sendApiRequest,
  useErrorMessage,
  type ApiError,
  type IdentityDocumentType,
  type PassportResponse,
} from '@/api';
import { useIsOnline } from '@/offline';
import { useAppDispatch } from '@/store';
import { ActionBar, Button, Card, Icon, Notice, Text } from '@/ui';

import { CAPTURE_STEPS, type Photos } from './documents';
import { Heading, PassportPage } from './PassportPage';
import { PhotoPreview } from './PhotoPreview';

interface ReviewPageProps {
  documentType: IdentityDocumentType;
  photos: Photos;
  requestedListingId: string | undefined;
  progress: ReactNode;
  onSelectStep: (stepIndex: number) => void;
}

export function ReviewPage({
  documentType,
  photos,
  requestedListingId,
  progress,
  onSelectStep,
}: ReviewPageProps): ReactElement {
  const { t } = useTranslation('passport');
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState<ApiError>();

  async function submitPhotos(): Promise<void> {
    setIsSending(true);
    setError(undefined);
    const body = { documentType, ...(requestedListingId && { requestedListingId }) };
    const result = await dispatch(
      sendApiRequest({ url: '/passport', method: 'POST', body, files: photos }),
    );
    setIsSending(false);
    if (!result.error) {
      const value = result.data as PassportResponse;
      dispatch(
        api.util.upsertQueryEntries([{ endpointName: 'getPassport', arg: undefined, value }]),
      );
    } else if (result.error.code !== 'passport_already_submitted') {
      setError(result.error);
    }
    // Also after an error: the server may have stored a request whose response was lost.
    dispatch(api.util.invalidateTags(['accounts', 'passports']));
  }

  return (
    <PassportPage
      pinned={progress}
      footer={
        <ActionBar caption={t(isOnline ? 'review.caption' : 'review.offline')}>
          <Button
            className="flex-1"
            label={t('review.submit')}
            loading={isSending}
            disabled={!isOnline}
            onPress={() => void submitPhotos()}
          />
        </ActionBar>
      }
    >
      <Heading title={t('review.title')} message={t('review.message')} />
      {error && (
        <Notice tone="danger" title={t('review.failed')} message={getErrorMessage(error)} />
      )}
      {CAPTURE_STEPS[documentType].map(({ kind, subject }, stepIndex) => (
        <Card
          key={kind}
          padded={false}
          className="flex-row items-center gap-3 p-3"
          onPress={isSending ? undefined : () => onSelectStep(stepIndex)}
        >
          <View aria-hidden className="h-[84px] w-28 overflow-hidden rounded-control bg-brand-navy">
            {photos[kind] && (
              <PhotoPreview photo={photos[kind]} label={t(`subjects.${subject}.label`)} />
            )}
          </View>
          <View className="flex-1">
            <Text variant="callout" weight="semibold">
              {t(`subjects.${subject}.label`)}
            </Text>
            {kind !== 'selfie' && (
              <Text variant="footnote" color="muted">
                {t(`documents.${documentType}`)}
              </Text>
            )}
          </View>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Card>
      ))}
      <Notice icon="lock-closed-outline" message={t('review.retention')} />
    </PassportPage>
  );
}
