import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toApiError, useErrorMessage, type ImageKind, type PassportCase } from '@/api';
import { FileViewer } from '@/features/fileViewer';
import { toDataUri } from '@/offline';
import {
  Card,
  FullScreenModal,
  IconButton,
  Notice,
  Page,
  Skeleton,
  SkeletonGroup,
  Text,
  Touchable,
} from '@/ui';

import { useLoadPassportImageQuery } from './passportImageApi';

interface PassportImageProps {
  submissionId: string;
  kind: ImageKind;
}

function PassportImage({ submissionId, kind }: PassportImageProps): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const getErrorMessage = useErrorMessage();
  const {
    currentData: file,
    error,
    isError,
    refetch,
  } = useLoadPassportImageQuery({ submissionId, kind });
  const isGone = isError && toApiError(error).code === 'image_unavailable';
  const label = t(`passport.images.${kind}`);

  return (
    <View className="gap-1.5">
      <Text variant="footnote" color="muted">
        {label}
      </Text>
      {!file && !isError && (
        <SkeletonGroup>
          <Skeleton shape="card" className="h-44" />
        </SkeletonGroup>
      )}
      {!file && isError && (
        <View className="min-h-44 items-center justify-center gap-1 rounded-control bg-inset p-2">
          {!isGone && (
            <IconButton
              icon="refresh"
              variant="tinted"
              label={t('common:retry')}
              onPress={refetch}
            />
          )}
          <Text variant="footnote" color="secondary" className="text-center">
            {isGone ? getErrorMessage(error) : t('passport.imageFailed')}
          </Text>
        </View>
      )}
      {file && (
        <Touchable
          feedback="card"
          aria-label={t('passport.enlarge', { label })}
          onPress={() => setIsEnlarged(true)}
          className="h-44 overflow-hidden rounded-control bg-inset"
        >
          <Image
            accessibilityLabel=""
            source={{ uri: toDataUri(file) }}
            contentFit="contain"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        </Touchable>
      )}
      {file && isEnlarged && (
        <FullScreenModal label={label} onClose={() => setIsEnlarged(false)}>
          <Page
            title={label}
            scroll={false}
            padded={false}
            trailing={
              <IconButton
                icon="close"
                label={t('common:close')}
                onPress={() => setIsEnlarged(false)}
              />
            }
          >
            <FileViewer file={file} title={label} />
          </Page>
        </FullScreenModal>
      )}
    </View>
  );
}

export function PassportEvidence({ submission }: { submission: PassportCase }): ReactElement {
  const { t } = useTranslation(['moderation', 'passport']);
  const { id, documentType, imageKinds } = submission;
  return (
    <>
      <Card className="gap-3">
        <Text weight="semibold">{t(`passport:documents.${documentType}`)}</Text>
        <View className="flex-row gap-2">
          <View className="flex-[3]">
            <PassportImage submissionId={id} kind="front" />
          </View>
          <View className="flex-[2]">
            <PassportImage submissionId={id} kind="selfie" />
          </View>
        </View>
        {imageKinds.includes('back') && <PassportImage submissionId={id} kind="back" />}
      </Card>
      <Notice icon="eye-outline" message={t('passport.guidance')} />
    </>
  );
}
